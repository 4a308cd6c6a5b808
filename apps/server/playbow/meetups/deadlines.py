"""Sends the prompts and alerts that are due.

Each due time is cleared in the transaction that stores its notification. Any number of workers
therefore send it once, and a worker that returns after an outage still finds it.
"""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from playbow.meetups.check_ins import save_safety_state
from playbow.meetups.locks import lock_meetup
from playbow.meetups.models import CheckIn, DepartureTimer, Participant, SafetyState
from playbow.meetups.safety_notifications import notify_contacts, send_prompt
from playbow.notifications.kinds import NotificationKind


def get_due_attendee_keys() -> set[tuple[UUID, UUID]]:
    """Return the meetup id and user id of each attendee with a due prompt or alert."""
    now = timezone.now()
    is_due = Q(prompt_due_at__lte=now) | Q(alert_due_at__lte=now)
    due_timers = DepartureTimer.objects.filter(is_due)
    return {
        *Participant.objects.filter(is_due).values_list("meetup_id", "user_id"),
        *due_timers.values_list("attendee__meetup_id", "attendee__user_id"),
    }


@transaction.atomic
def process_attendee_deadlines(*, meetup_id: UUID, user_id: UUID) -> None:
    attendee = lock_meetup(meetup_id).participants.get(user_id=user_id)
    process_check_in_deadline(attendee)
    if hasattr(attendee, "departure_timer"):
        process_departure_deadline(attendee, attendee.departure_timer)


def process_check_in_deadline(attendee: Participant) -> None:
    if has_passed(attendee.prompt_due_at):
        attendee.prompt_due_at = None
        attendee.save(update_fields=["prompt_due_at"])
        send_prompt(attendee, NotificationKind.CHECK_IN_PROMPT)
    if has_passed(attendee.alert_due_at):
        attendee.alert_due_at = None
        attendee.meetup.check_ins.create(user=attendee.user, kind=CheckIn.Kind.MISSED)
        raise_alert(attendee, NotificationKind.CHECK_IN_MISSED, SafetyState.CHECK_IN_MISSED)


def process_departure_deadline(attendee: Participant, timer: DepartureTimer) -> None:
    if has_passed(timer.prompt_due_at):
        timer.prompt_due_at = None
        timer.save(update_fields=["prompt_due_at"])
        send_prompt(attendee, NotificationKind.DEPARTURE_PROMPT)
    if has_passed(timer.alert_due_at):
        timer.delete()
        raise_alert(attendee, NotificationKind.DEPARTURE_MISSED, SafetyState.DEPARTURE_MISSED)


def raise_alert(attendee: Participant, kind: NotificationKind, state: SafetyState) -> None:
    notify_contacts(attendee, kind)
    # A request for help is the more urgent state, so a missed deadline does not replace it.
    has_requested_help = attendee.safety_state == SafetyState.HELP_REQUESTED
    save_safety_state(attendee, SafetyState.HELP_REQUESTED if has_requested_help else state)


def has_passed(due_at: datetime | None) -> bool:
    return due_at is not None and due_at <= timezone.now()
