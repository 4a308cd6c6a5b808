from celery import shared_task
from django.utils import timezone

from playbow.core.emails import Email, send_email
from playbow.core.models import SchedulerHeartbeat


# smtplib's exceptions and socket errors all derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=8)
def deliver_email(email: Email) -> None:
    send_email(email)


@shared_task
def record_heartbeat() -> None:
    SchedulerHeartbeat.objects.update_or_create(id=1, defaults={"at": timezone.now()})
