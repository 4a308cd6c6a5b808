"""Sign-in with a one-time code sent by email."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from playbow.accounts.device_sessions import TokenPair, sign_in_user
from playbow.accounts.errors import CodeAttemptsExceededError, ExpiredCodeError, WrongCodeError
from playbow.accounts.models import SignInCode
from playbow.core.rate_limits import enforce_rate_limit
from playbow.core.tasks import deliver_email

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def send_sign_in_code(*, email: str) -> None:
    enforce_rate_limit("sign_in_code_per_address", email)
    enforce_rate_limit("sign_in_code_per_address_daily", email)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    deliver_email.delay(
        {
            "to": email,
            "subject": "Your Playbow sign-in code",
            "code": code,
            "paragraphs": [
                f"Enter this code in the app within {CODE_LIFETIME_MINUTES} minutes.",
                "If you didn't ask for it, you can ignore this email.",
            ],
        }
    )


def sign_in_with_code(*, email: str, code: str) -> TokenPair:
    if not consume_code(email, code):
        raise WrongCodeError
    return sign_in_user(auth_sub=email, email=email)


@transaction.atomic
def consume_code(email: str, code: str) -> bool:
    """Return whether `code` is correct. A wrong code does not raise, so its attempt commits."""
    stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
    if stored_code is None or stored_code.expires_at <= timezone.now():
        raise ExpiredCodeError
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise CodeAttemptsExceededError
    if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
        stored_code.delete()
        return True
    stored_code.failed_attempt_count += 1
    stored_code.save(update_fields=["failed_attempt_count"])
    return False


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()
