from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from playbow.notifications.models import Notification
from playbow.notifications.push import PushPayload, get_push_sender

NOTIFICATION_RETENTION = timedelta(days=30)


@shared_task(autoretry_for=(Exception,), max_retries=3, retry_backoff=2, retry_jitter=False)
def deliver_push(user_id: UUID, payload: PushPayload) -> None:
    get_push_sender().send(user_id, payload)


@shared_task
def purge_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - NOTIFICATION_RETENTION).delete()
