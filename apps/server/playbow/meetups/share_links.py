import secrets
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.urls import reverse
from django.utils import timezone

from playbow.accounts.models import User
from playbow.meetups import errors
from playbow.meetups.locks import lock_attendee, lock_participant
from playbow.meetups.models import Participant


@transaction.atomic
def create_share_link(*, user: User, meetup_id: UUID) -> str:
    attendee = lock_attendee(user=user, meetup_id=meetup_id)
    if attendee.meetup.safety_access_ends_at <= timezone.now():
        raise errors.MeetupClosedError(attendee.meetup.current_status)
    return get_or_create_share_url(attendee)


def get_or_create_share_url(attendee: Participant) -> str:
    if attendee.share_token is None:
        attendee.share_token = secrets.token_urlsafe()
        attendee.save(update_fields=["share_token"])
    return settings.PUBLIC_URL + reverse("shared-meetup-page", args=[attendee.share_token])


@transaction.atomic
def revoke_share_link(*, user: User, meetup_id: UUID) -> None:
    attendee = lock_participant(user=user, meetup_id=meetup_id)
    attendee.share_token = None
    attendee.save(update_fields=["share_token"])
