from django.contrib.postgres.indexes import GistIndex
from django.db import models

from playbow.accounts.models import User
from playbow.core.geography import create_point_field
from playbow.core.models import UuidModel
from playbow.parks.models import MAX_PARK_NAME_LENGTH
from playbow.profiles.models import Dog


class LiveSession(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="live_sessions")
    dogs = models.ManyToManyField(Dog, related_name="+")
    park_name = models.CharField(max_length=MAX_PARK_NAME_LENGTH)
    lat = models.FloatField()
    lng = models.FloatField()
    point = create_point_field()
    started_at = models.DateTimeField()
    ends_at = models.DateTimeField(db_index=True)
    is_end_announced = models.BooleanField(default=False)

    class Meta:
        indexes = [GistIndex(fields=["point"], name="live_session_point")]
