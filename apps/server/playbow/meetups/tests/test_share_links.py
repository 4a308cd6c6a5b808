import pytest

from playbow.accounts.models import User
from test_support.clients import create_client
from test_support.meetups import post_action


@pytest.fixture
def share_url(ana, meetup):
    return post_action(ana, meetup, "share-link").json()["url"]


@pytest.mark.parametrize("expected_text", ["Denny Park", "Ben", "Not checked in yet"])
def test_page_shows_plan_without_sign_in(client, share_url, expected_text):
    assert expected_text in client.get(share_url).text


def test_page_omits_note(client, meetup, share_url):
    assert meetup.note not in client.get(share_url).text


def test_page_follows_check_in(client, ana, meetup, share_url, set_time_from_start):
    set_time_from_start(minutes=0)

    post_action(ana, meetup, "check-ins")

    assert "Arrived" in client.get(share_url).text


def test_page_escapes_user_text(client, ben, share_url):
    User.objects.filter(id=ben.id).update(name="<script>")

    assert "&lt;script&gt;" in client.get(share_url).text


def test_page_is_not_indexed(client, share_url):
    assert "noindex" in client.get(share_url)["X-Robots-Tag"]


def test_revoked_link_stops_working(client, ana, meetup, share_url):
    create_client(ana).delete(f"/meetups/{meetup.id}/share-link")

    assert client.get(share_url).status_code == 404


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 404)])
def test_link_expires_one_day_after_start(
    client, share_url, set_time_from_start, offset_seconds, expected_status
):
    set_time_from_start(days=1, seconds=offset_seconds)

    assert client.get(share_url).status_code == expected_status
