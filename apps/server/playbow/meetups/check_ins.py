"""The actions by which an attendee reports on their own safety."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from playbow.accounts.models import User
from playbow.meetups import errors, timing
from playbow.meetups.events import emit_safety_update
from playbow.meetups.locks import lock_attendee, lock_attendee_in_safety_window
from playbow.meetups.models import CheckIn, DepartureTimer, Meetup, Participant, SafetyState
from playbow.meetups.safety_notifications import notify_contacts
from playbow.notifications.kinds import NotificationKind


@transaction.atomic
def record_arrival(*, user: User, meetup_id: UUID) -> CheckIn:
    """Store the "arrived" check-in. A repeated call returns it and notifies nobody."""
    attendee = lock_attendee(user=user, meetup_id=meetup_id)
    meetup = attendee.meetup
    if meetup.status == Meetup.Status.CANCELLED:
        raise errors.MeetupClosedError(meetup.status)
    if not meetup.check_in_opens_at <= timezone.now() <= meetup.ends_at:
        raise errors.CheckInClosedError

    check_in, is_new = meetup.check_ins.get_or_create(user=user, kind=CheckIn.Kind.ARRIVED)
    if is_new:
        if attendee.has_open_alert:
            notify_contacts(attendee, NotificationKind.ALERT_RESOLVED)
        else:
            notify_contacts(attendee, NotificationKind.CHECK_IN_ARRIVED)
        attendee.prompt_due_at = attendee.alert_due_at = None
        save_safety_state(attendee, SafetyState.ARRIVED)
    return check_in


@transaction.atomic
def confirm_safety(*, user: User, meetup_id: UUID) -> None:
    """Stop every pending prompt and alert of the attendee, and resolve an open alert."""
    attendee = lock_attendee_in_safety_window(user=user, meetup_id=meetup_id)
    check_arrival_is_not_pending(attendee)
    if attendee.has_open_alert:
        notify_contacts(attendee, NotificationKind.ALERT_RESOLVED)
    elif attendee.safety_state == SafetyState.ARRIVED:
        notify_contacts(attendee, NotificationKind.DEPARTURE_CONFIRMED)
    DepartureTimer.objects.filter(attendee=attendee).delete()
    attendee.prompt_due_at = attendee.alert_due_at = None
    save_safety_state(attendee, SafetyState.SAFE)


@transaction.atomic
def request_help(*, user: User, meetup_id: UUID) -> None:
    attendee = lock_attendee_in_safety_window(user=user, meetup_id=meetup_id)
    now, emailed_at = timezone.now(), attendee.help_emailed_at
    is_email_due = emailed_at is None or now - emailed_at >= timing.HELP_REQUEST_INTERVAL
    if notify_contacts(attendee, NotificationKind.HELP_REQUESTED, by_email=is_email_due) == 0:
        raise errors.NoSafetyContactsError
    if is_email_due:
        attendee.help_emailed_at = now
    save_safety_state(attendee, SafetyState.HELP_REQUESTED)


def save_safety_state(attendee: Participant, state: SafetyState) -> None:
    attendee.safety_state = state
    attendee.safety_updated_at = timezone.now()
    attendee.save()
    emit_safety_update(attendee)


def check_arrival_is_not_pending(attendee: Participant) -> None:
    can_check_in = attendee.meetup.current_status == Meetup.Status.ACCEPTED
    if can_check_in and attendee.safety_state == SafetyState.NOT_CHECKED_IN:
        raise errors.NotArrivedError
