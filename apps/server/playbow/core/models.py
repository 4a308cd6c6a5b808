import uuid

from django.db import models


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class SchedulerHeartbeat(models.Model):
    """A single row that shows when a scheduled task last reached the safety worker."""

    at = models.DateTimeField()
