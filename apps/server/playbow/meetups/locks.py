"""Every change to a meetup or to its participants first locks the meetup's row."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from playbow.accounts.models import User
from playbow.meetups import errors
from playbow.meetups.models import Meetup, Participant
from playbow.meetups.selectors import get_participations


def lock_meetup(meetup_id: UUID) -> Meetup:
    return get_object_or_404(Meetup.objects.select_for_update(no_key=True), id=meetup_id)


def lock_participant(*, user: User, meetup_id: UUID) -> Participant:
    meetup = lock_meetup(meetup_id)
    participant = get_object_or_404(get_participations(user), meetup=meetup)
    participant.meetup = meetup
    return participant


def lock_attendee(*, user: User, meetup_id: UUID) -> Participant:
    participant = lock_participant(user=user, meetup_id=meetup_id)
    if not participant.is_attendee or not participant.meetup.is_monitored:
        raise errors.NotAttendingError
    return participant


def lock_attendee_in_safety_window(*, user: User, meetup_id: UUID) -> Participant:
    attendee = lock_attendee(user=user, meetup_id=meetup_id)
    if not attendee.meetup.is_safety_window_open:
        raise errors.SafetyWindowClosedError
    return attendee
