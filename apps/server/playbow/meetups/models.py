from datetime import datetime

from django.db import models
from django.utils import timezone

from playbow.accounts.models import User
from playbow.core.models import UuidModel
from playbow.matches.models import Match
from playbow.meetups import timing
from playbow.parks.models import MAX_PARK_NAME_LENGTH

MAX_NOTE_LENGTH = 300


class Meetup(UuidModel):
    class Status(models.TextChoices):
        PROPOSED = "proposed"
        ACCEPTED = "accepted"
        DECLINED = "declined"
        CANCELLED = "cancelled"
        DONE = "done"

    match = models.ForeignKey(Match, models.CASCADE, related_name="meetups")
    proposer = models.ForeignKey(User, models.CASCADE, related_name="+")
    park_name = models.CharField(max_length=MAX_PARK_NAME_LENGTH)
    lat = models.FloatField()
    lng = models.FloatField()
    starts_at = models.DateTimeField()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, null=True)
    status = models.CharField(max_length=16, choices=Status, default=Status.PROPOSED)
    # Whether check-ins and alerts apply. Acceptance sets it, and only a cancellation before
    # check-in opens clears it.
    is_monitored = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                fields=["starts_at"], condition=models.Q(status="accepted"), name="accepted_meetup"
            )
        ]

    @property
    def check_in_opens_at(self) -> datetime:
        return self.starts_at - timing.CHECK_IN_LEAD_TIME

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timing.MEETUP_DURATION

    @property
    def safety_access_ends_at(self) -> datetime:
        return self.starts_at + timing.SAFETY_ACCESS_DURATION

    @property
    def current_status(self) -> str:
        """`status`, which is correct even before the periodic task has stored `done`."""
        is_finished = self.status == self.Status.ACCEPTED and timezone.now() > self.ends_at
        return self.Status.DONE if is_finished else self.status

    @property
    def is_safety_window_open(self) -> bool:
        now = timezone.now()
        return self.is_monitored and self.check_in_opens_at <= now < self.safety_access_ends_at


class SafetyDeadline(models.Model):
    """A prompt and the alert that follows it. Each time is null once sent or no longer needed."""

    prompt_due_at = models.DateTimeField(null=True, db_index=True)
    alert_due_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        abstract = True


class SafetyState(models.TextChoices):
    NOT_CHECKED_IN = "not_checked_in", "Not checked in yet"
    ARRIVED = "arrived", "Arrived"
    CHECK_IN_MISSED = "check_in_missed", "Hasn't checked in"
    DEPARTURE_MISSED = "departure_missed", "Hasn't confirmed getting home"
    HELP_REQUESTED = "help_requested", "Asked for help"
    SAFE = "safe", "Safe"


class Participant(SafetyDeadline):
    """A match member's part in one meetup. One whose response is `accepted` is an attendee."""

    class Response(models.TextChoices):
        PENDING = "pending"
        ACCEPTED = "accepted"
        DECLINED = "declined"

    meetup = models.ForeignKey(Meetup, models.CASCADE, related_name="participants", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="participations")
    response = models.CharField(max_length=8, choices=Response, default=Response.PENDING)
    safety_state = models.CharField(
        max_length=16, choices=SafetyState, default=SafetyState.NOT_CHECKED_IN
    )
    safety_updated_at = models.DateTimeField(null=True)
    help_emailed_at = models.DateTimeField(null=True)
    share_token = models.CharField(max_length=64, null=True, unique=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["meetup", "user"], name="unique_participant")
        ]

    @property
    def is_attendee(self) -> bool:
        return self.response == self.Response.ACCEPTED

    @property
    def is_shared(self) -> bool:
        return self.share_token is not None

    @property
    def check_in_due_at(self) -> datetime | None:
        """The time of the check-in prompt, for as long as its alert is pending."""
        return self.alert_due_at - timing.ALERT_DELAY if self.alert_due_at else None

    @property
    def has_open_alert(self) -> bool:
        return self.safety_state in (
            SafetyState.CHECK_IN_MISSED,
            SafetyState.DEPARTURE_MISSED,
            SafetyState.HELP_REQUESTED,
        )


class DepartureTimer(SafetyDeadline):
    """An attendee's request to be checked on later. Only the attendee can stop it."""

    attendee = models.OneToOneField(Participant, models.CASCADE, related_name="departure_timer")
    due_at = models.DateTimeField()


class CheckIn(UuidModel):
    class Kind(models.TextChoices):
        ARRIVED = "arrived"
        MISSED = "missed"

    meetup = models.ForeignKey(Meetup, models.CASCADE, related_name="check_ins", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="check_ins")
    kind = models.CharField(max_length=8, choices=Kind)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["meetup", "user", "kind"], name="unique_check_in")
        ]
