from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from playbow.core.transactions import call_on_commit
from playbow.live_sessions.events import LIVE_END
from playbow.live_sessions.fan_out import announce_start, split_into_batches
from playbow.live_sessions.models import LiveSession
from playbow.live_sessions.selectors import get_audience_ids, get_running_sessions

# An ended session still counts toward the hourly limit on going live.
ENDED_SESSION_RETENTION = timedelta(hours=1)


@shared_task
def fan_out_start(session_id: UUID) -> None:
    for session in get_running_sessions().filter(id=session_id):
        for user_ids in split_into_batches(get_audience_ids(session.user, session)):
            announce_start_to_batch.delay(session_id, user_ids)


@shared_task
def announce_start_to_batch(session_id: UUID, user_ids: list[UUID]) -> None:
    for session in get_running_sessions().filter(id=session_id).prefetch_related("dogs"):
        announce_start(session, user_ids)


@shared_task
def fan_out_end(session_id: UUID, user_id: UUID, lat: float, lng: float) -> None:
    # Account deletion removes the row, so the task receives its values.
    session = LiveSession(id=session_id, user_id=user_id, lat=lat, lng=lng)
    for user_ids in split_into_batches([user_id, *get_audience_ids(session.user, session)]):
        LIVE_END.emit(session, user_ids=user_ids)


def schedule_end_fan_out(session: LiveSession) -> None:
    unannounced_session = LiveSession.objects.filter(id=session.id, is_end_announced=False)
    if unannounced_session.update(is_end_announced=True):
        call_on_commit(fan_out_end.delay, session.id, session.user_id, session.lat, session.lng)


@shared_task
def close_expired_sessions() -> None:
    now = timezone.now()
    for session in LiveSession.objects.filter(ends_at__lte=now, is_end_announced=False):
        schedule_end_fan_out(session)
    LiveSession.objects.filter(ends_at__lt=now - ENDED_SESSION_RETENTION).delete()
