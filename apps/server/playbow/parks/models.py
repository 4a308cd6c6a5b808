from django.contrib.postgres.indexes import GistIndex
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from playbow.core.geography import create_point_field
from playbow.core.models import UuidModel

MAX_PARK_NAME_LENGTH = 120
MAX_LATITUDE = 90
MAX_LONGITUDE = 180


class Park(UuidModel):
    name = models.CharField(max_length=MAX_PARK_NAME_LENGTH)
    lat = models.FloatField(
        "latitude", validators=[MinValueValidator(-MAX_LATITUDE), MaxValueValidator(MAX_LATITUDE)]
    )
    lng = models.FloatField(
        "longitude",
        validators=[MinValueValidator(-MAX_LONGITUDE), MaxValueValidator(MAX_LONGITUDE)],
    )
    point = create_point_field()
    is_fenced = models.BooleanField("fenced", null=True, blank=True)
    is_hidden = models.BooleanField(
        "hidden",
        default=False,
        help_text="Takes the park out of the app. Imports do not bring it back.",
    )
    # The coordinates in the source file, or null for a park added in the admin. Edits leave it
    # unchanged, so a later import still recognizes a renamed or moved park.
    import_key = models.CharField(max_length=20, null=True, unique=True, editable=False)

    class Meta:
        indexes = [GistIndex(fields=["point"], name="park_point")]

    def __str__(self) -> str:
        return self.name
