"""A stand-in for Apple's sign-in service, with keys that are generated per process."""

import hashlib
from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from jwt.algorithms import RSAAlgorithm

from playbow.accounts.apple_client import APPLE_ISSUER

KEY_ID = "development"


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_jwks() -> dict[str, Any]:
    jwk = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
    return {"keys": [{**jwk, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


def create_identity_token(raw_nonce: str, **claim_overrides: object) -> str:
    claims = {
        "iss": APPLE_ISSUER,
        "aud": settings.APPLE_CLIENT_ID,
        "exp": timezone.now() + timedelta(minutes=10),
        "sub": "000001.development",
        "email": "apple-user@example.com",
        "email_verified": True,
        "nonce": hashlib.sha256(raw_nonce.encode()).hexdigest(),
        **claim_overrides,
    }
    return jwt.encode(claims, jwt.Key.load(get_signing_key(), "RS256"), "RS256", {"kid": KEY_ID})


def serve_jwks(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_jwks())


def serve_identity_token(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"identityToken": create_identity_token(request.GET.get("nonce", ""))})


@csrf_exempt
def serve_refresh_token(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"refresh_token": "development"})


@csrf_exempt
def accept_revocation(request: HttpRequest) -> JsonResponse:
    return JsonResponse({})


urlpatterns = [
    path("auth/keys", serve_jwks),
    path("auth/token", serve_refresh_token),
    path("auth/revoke", accept_revocation),
    path("identity-token", serve_identity_token),
]
