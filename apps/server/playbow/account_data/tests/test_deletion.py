from datetime import timedelta
from pathlib import Path

import pytest
from django.db import connection
from django.utils import timezone

from playbow.accounts.device_sessions import sign_in_user
from playbow.accounts.errors import AccountBannedError
from playbow.accounts.models import DeletedIdentity, User
from playbow.moderation.enforcement import ban_user
from playbow.moderation.tasks import purge_expired_evidence
from playbow.notifications.tasks import send_queued_emails
from test_support.clients import create_client, emit_chat_send, get_results
from test_support.factories import create_message, create_owner
from test_support.meetups import post_action
from test_support.photos import upload_photo
from test_support.reports import create_report
from test_support.scenario import create_scenario


def delete_account(user):
    create_client(user).delete("/account")


def find_tables_containing(text):
    table_names = set()
    with connection.cursor() as cursor:
        for name in connection.introspection.table_names():
            cursor.execute(f'SELECT 1 FROM "{name}" row WHERE strpos(row::text, %s) > 0', [text])
            if cursor.rowcount:
                table_names.add(name)
    return table_names


@pytest.fixture
def active_user(ben, cleo, time_machine, monkeypatch):
    """A user who has used every feature, with distinctive values and with emails still queued."""
    monkeypatch.setattr(send_queued_emails, "delay", lambda: None)
    user = create_owner(name="Zephyrine", email="zq@example.com", dog={"name": "Quixote"})
    create_client(user).put("/me/location", {"lat": 47.613, "lng": -122.327})
    create_client(user).patch("/me", {"photoUrl": upload_photo(user)})
    create_client().post("/auth/email/start", {"email": user.email})
    scenario = create_scenario(owner=user, partner=ben)
    time_machine.move_to(scenario.meetup.starts_at)
    post_action(user, scenario.meetup, "check-ins")
    post_action(user, scenario.meetup, "help")
    create_report(cleo, user)
    user.refresh_from_db()
    return user


@pytest.mark.parametrize(
    ("text", "expected_tables"),
    [
        ("Zephyrine", {"moderation_report"}),
        ("Quixote", {"moderation_report"}),
        ("zq@example.com", set()),
        ("-122.327", set()),
    ],
)
def test_only_report_snapshots_keep_personal_data(active_user, text, expected_tables):
    assert find_tables_containing(text) > expected_tables

    delete_account(active_user)

    assert find_tables_containing(text) == expected_tables


def test_only_report_snapshot_keeps_photo(active_user, settings):
    delete_account(active_user)

    assert find_tables_containing(active_user.photo_key) == {"moderation_reportphoto"}
    assert list(Path(settings.MEDIA_ROOT).rglob("*.jpg")) == []


def test_other_member_keeps_chat_with_anonymous_sender(ana, ben, match):
    create_message(match, ana, "Hello")

    delete_account(ana)

    [row] = get_results(ben, "/matches")
    assert (row["members"][0]["name"], row["lastMessage"]["body"]) == ("Deleted user", "Hello")


def test_pair_chat_becomes_read_only(ana, ben, match):
    delete_account(ana)

    acknowledgement = emit_chat_send(ben, {"matchId": str(match.id), "body": "Hello"})

    assert acknowledgement["error"]["code"] == "chat_read_only"


def test_apple_refresh_token_is_revoked(httpserver, settings):
    settings.APPLE_BASE_URL = httpserver.url_for("").rstrip("/")
    httpserver.expect_request("/auth/revoke").respond_with_data("")

    delete_account(create_owner(apple_refresh_token="from-apple"))

    assert [request.form["token"] for request, _ in httpserver.log] == ["from-apple"]


def test_same_email_signs_up_as_new_user(ana):
    delete_account(ana)

    assert sign_in_user(auth_sub=ana.email, email=ana.email).user_id != ana.id


def test_ban_after_deletion_prevents_sign_up(ana):
    delete_account(ana)
    ban_user(User.objects.get(id=ana.id))

    with pytest.raises(AccountBannedError):
        sign_in_user(auth_sub=ana.email, email=ana.email)


def test_ban_after_deletion_reaches_newer_account(ana):
    delete_account(ana)
    newer_user_id = sign_in_user(auth_sub=ana.email, email=ana.email).user_id

    ban_user(ana)

    assert User.objects.get(id=newer_user_id).status == "banned"


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_identity_hash_is_kept_for_30_days(ana, time_machine, age_days, is_kept):
    delete_account(ana)
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    purge_expired_evidence()

    assert DeletedIdentity.objects.exists() == is_kept


def test_identity_hash_is_kept_while_report_is_open(ana, ben, time_machine):
    create_report(ben, ana)
    delete_account(ana)
    time_machine.move_to(timezone.now() + timedelta(days=365))

    purge_expired_evidence()

    assert DeletedIdentity.objects.exists()
