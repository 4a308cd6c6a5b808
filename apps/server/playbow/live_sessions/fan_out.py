"""Delivery of a live session's events and pushes to its audience, in batches."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Count
from django.utils import timezone

from playbow.accounts.locks import lock_users
from playbow.live_sessions.events import LIVE_START
from playbow.live_sessions.models import LiveSession
from playbow.notifications.kinds import NotificationKind
from playbow.notifications.models import Notification
from playbow.notifications.services import notify_users

BATCH_SIZE = 1000
MAX_LIVE_PUSHES_PER_HOUR = 3


def split_into_batches(user_ids: list[UUID]) -> list[list[UUID]]:
    return [user_ids[index : index + BATCH_SIZE] for index in range(0, len(user_ids), BATCH_SIZE)]


@transaction.atomic
def announce_start(session: LiveSession, user_ids: list[UUID]) -> None:
    LIVE_START.emit(session, user_ids=user_ids)
    # The lock makes the count and the insert atomic under concurrent fan-outs.
    lock_users(user_ids)
    notify_users(
        recipient_ids=set(user_ids) - get_capped_user_ids(user_ids),
        actor=session.user,
        kind=NotificationKind.NEARBY_LIVE,
        title=build_push_title(session),
        body=f"{session.user.name} is live at {session.park_name}.",
        target_id=session.id,
    )


def get_capped_user_ids(user_ids: list[UUID]) -> set[UUID]:
    recent_pushes = Notification.objects.filter(
        recipient_id__in=user_ids,
        kind=NotificationKind.NEARBY_LIVE,
        created_at__gt=timezone.now() - timedelta(hours=1),
    )
    push_counts = recent_pushes.values("recipient_id").annotate(push_count=Count("*"))
    capped_rows = push_counts.filter(push_count__gte=MAX_LIVE_PUSHES_PER_HOUR)
    return {row["recipient_id"] for row in capped_rows}


def build_push_title(session: LiveSession) -> str:
    dogs = session.dogs.all()
    return f"{dogs[0].name} is heading out" if len(dogs) == 1 else "Dogs nearby are heading out"
