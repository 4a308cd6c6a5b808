from datetime import timedelta

import pytest
from django.utils import timezone

from playbow.accounts.email_sign_in import send_sign_in_code
from playbow.accounts.models import SignInCode, UsedAppleNonce
from playbow.accounts.tasks import purge_expired_credentials


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (11, 0)])
def test_sign_in_code_is_purged_once_expired(time_machine, age_minutes, expected_count):
    send_sign_in_code(email="ana@example.com")
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    purge_expired_credentials()

    assert SignInCode.objects.count() == expected_count


@pytest.mark.parametrize(("remaining_hours", "expected_count"), [(1, 1), (-1, 0)])
def test_apple_nonce_is_purged_once_expired(remaining_hours, expected_count):
    expires_at = timezone.now() + timedelta(hours=remaining_hours)
    UsedAppleNonce.objects.create(pk="nonce", expires_at=expires_at)

    purge_expired_credentials()

    assert UsedAppleNonce.objects.count() == expected_count
