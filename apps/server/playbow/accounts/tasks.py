import httpx
from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from playbow.accounts.apple_client import revoke_refresh_token
from playbow.accounts.models import DeviceSession, SignInCode, UsedAppleNonce


@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=30, max_retries=20)
def revoke_apple_token(refresh_token: str) -> None:
    revoke_refresh_token(refresh_token)


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    UsedAppleNonce.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
