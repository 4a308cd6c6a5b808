"""Delivery of QueuedEmail rows."""

import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from playbow.core.emails import send_email
from playbow.notifications.models import QueuedEmail

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)


@transaction.atomic
def send_next_queued_email() -> bool:
    """Attempt the longest-due email, and return whether the SMTP server accepted one."""
    due_emails = QueuedEmail.objects.filter(next_attempt_at__lte=timezone.now())
    email = due_emails.order_by("next_attempt_at").select_for_update(skip_locked=True).first()
    if email is None:
        return False
    try:
        send_email(email.content)
    except Exception as error:
        # The exception's text can contain the address, so only its type is logged.
        logger.warning("QueuedEmail %s failed with %s.", email.pk, type(error).__name__)
        schedule_retry(email)
        return False
    email.delete()
    return True


def schedule_retry(email: QueuedEmail) -> None:
    """Wait a tenth of the email's age, so that retries slow down as an outage continues."""
    now = timezone.now()
    delay = min(max((now - email.created_at) / 10, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    email.next_attempt_at = now + delay
    email.save(update_fields=["next_attempt_at"])
