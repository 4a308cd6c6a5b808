from django.db import models
from django.utils import timezone

from playbow.accounts.models import User
from playbow.core.models import UuidModel

MAX_DETAIL_LENGTH = 1000


class Report(UuidModel):
    class Reason(models.TextChoices):
        HARASSMENT = "harassment"
        FAKE = "fake"
        UNSAFE = "unsafe"
        OTHER = "other"

    class State(models.TextChoices):
        OPEN = "open"
        REVIEWED = "reviewed"
        ACTIONED = "actioned"

    reporter = models.ForeignKey(User, models.CASCADE, related_name="submitted_reports")
    reported = models.ForeignKey(User, models.CASCADE, related_name="received_reports")
    reason = models.CharField(max_length=16, choices=Reason, default=Reason.OTHER)
    detail = models.CharField(max_length=MAX_DETAIL_LENGTH, null=True)
    state = models.CharField(max_length=16, choices=State, default=State.OPEN)
    # The reported profile and the last shared messages. Null after the retention period.
    snapshot = models.JSONField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        default_permissions = ["view"]
        permissions = [("moderate_report", "Can resolve reports, ban users and remove photos")]
        indexes = [models.Index(fields=["state", "created_at"], name="report_queue")]

    def __str__(self) -> str:
        # The admin log stores this text, so it must not contain a name.
        return f"Report {self.id}"


class ReportPhoto(models.Model):
    """A copy of a reported photo. It is in the database, because the media storage is public."""

    report = models.ForeignKey(Report, models.CASCADE, related_name="photos")
    photo_key = models.CharField(max_length=100)
    content = models.BinaryField()
