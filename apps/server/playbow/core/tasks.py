from celery import shared_task

from playbow.core.emails import Email, send_email


# smtplib's exceptions and socket errors all derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=8)
def deliver_email(email: Email) -> None:
    send_email(email)
