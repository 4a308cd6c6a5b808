import pytest

from dev.fake_apple import build_jwks, create_identity_token
from playbow.accounts.models import User
from test_support.clients import create_client

NONCE = "raw-nonce"


@pytest.fixture(autouse=True)
def apple_server(httpserver, settings):
    settings.APPLE_BASE_URL = httpserver.url_for("").rstrip("/")
    httpserver.expect_request("/auth/keys").respond_with_json(build_jwks())
    httpserver.expect_request("/auth/token").respond_with_json({"refresh_token": "from-apple"})
    return httpserver


def post_token(identity_token):
    body = {"identityToken": identity_token, "nonce": NONCE, "authorizationCode": "code"}
    return create_client().post("/auth/apple", body)


def test_valid_token_creates_user_with_apple_subject():
    response = post_token(create_identity_token(NONCE, sub="001.abc"))

    assert User.objects.get(id=response.json()["userId"]).auth_sub == "001.abc"


def test_apple_refresh_token_is_stored():
    post_token(create_identity_token(NONCE))

    assert User.objects.get().apple_refresh_token == "from-apple"


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "ana@example.com"), ("true", "ana@example.com"), ("false", ""), (False, "")],
)
def test_only_verified_email_is_stored(email_verified, expected_email):
    post_token(create_identity_token(NONCE, email="ana@example.com", email_verified=email_verified))

    assert User.objects.get().email == expected_email


@pytest.mark.parametrize(
    "claims", [{"iss": "https://example.com"}, {"aud": "other.app"}, {"exp": 1}, {"nonce": "other"}]
)
def test_token_with_invalid_claim_is_refused(claims):
    response = post_token(create_identity_token(NONCE, **claims))

    assert response.json()["code"] == "invalid_apple_token"


def test_token_with_invalid_signature_is_refused():
    header_and_claims = create_identity_token(NONCE).rpartition(".")[0]
    other_signature = create_identity_token("other").rpartition(".")[2]

    response = post_token(f"{header_and_claims}.{other_signature}")

    assert response.json()["code"] == "invalid_apple_token"


def test_token_signs_in_once():
    identity_token = create_identity_token(NONCE)
    post_token(identity_token)

    assert post_token(identity_token).json()["code"] == "invalid_apple_token"


@pytest.mark.parametrize(("apple_status", "expected_status"), [(400, 400), (500, 503)])
def test_failed_code_exchange_is_reported(apple_server, apple_status, expected_status):
    apple_server.expect_oneshot_request("/auth/token").respond_with_json({}, status=apple_status)

    assert post_token(create_identity_token(NONCE)).status_code == expected_status
