from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from playbow.notifications.models import NotificationSettings
from test_support.clients import create_client, get_results
from test_support.meetups import post_meetup


@pytest.mark.parametrize(
    ("lead_time", "expected_message"),
    [
        (timedelta(minutes=29, seconds=59), "Pick a time at least 30 minutes ahead."),
        (timedelta(minutes=30), None),
        (timedelta(days=30), None),
        (timedelta(days=30, seconds=1), "Pick a time at most 30 days ahead."),
    ],
)
def test_lead_time_is_bounded(ana, match, time_machine, lead_time, expected_message):
    time_machine.move_to(timezone.now(), tick=False)

    assert post_meetup(ana, match, lead_time).json().get("message") == expected_message


def test_time_without_offset_is_refused(ana, match):
    naive_time = (timezone.now() + timedelta(days=1)).replace(tzinfo=None)

    assert "UTC offset" in post_meetup(ana, match, startsAt=naive_time).json()["message"]


def test_proposal_posts_card_in_chat(ben, match, proposal):
    [message] = get_results(ben, f"/matches/{match.id}/messages")

    assert message["meetupId"] == str(proposal.id)


def test_retried_proposal_creates_one_meetup(ana, match, proposal):
    response = post_meetup(ana, match, startsAt=proposal.starts_at, note=proposal.note)

    assert response.json()["id"] == str(proposal.id)
    assert match.messages.count() == 1


def test_push_uses_reader_time_zone_across_daylight_saving(ana, ben, match, pushes, time_machine):
    time_machine.move_to(datetime(2027, 3, 12, tzinfo=UTC))
    create_client(ben).patch("/me", {"timeZone": "America/Los_Angeles"})

    post_meetup(ana, match, startsAt="2027-03-15T17:00:00Z")

    assert pushes[ben.id][0]["body"] == "Ana proposed Denny Park on Mon, Mar 15 at 10:00 AM PDT."


def test_email_has_fixed_subject(ben, mailoutbox, proposal):
    assert [(email.to, email.subject) for email in mailoutbox] == [
        ([ben.email], "New meetup proposal")
    ]


def test_email_omits_note(mailoutbox, proposal):
    assert proposal.note not in mailoutbox[0].body


def test_email_follows_meetup_toggle(ana, ben, match, mailoutbox):
    NotificationSettings.objects.create(user=ben, meetups=False)

    post_meetup(ana, match)

    assert mailoutbox == []


def test_match_causes_at_most_five_emails_a_day(ana, match, mailoutbox):
    for day_count in range(1, 8):
        post_meetup(ana, match, timedelta(days=day_count))

    assert len(mailoutbox) == 5


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
def test_proposal_is_listed_until_start(ben, set_time_from_start, offset_seconds, expected_count):
    set_time_from_start(seconds=offset_seconds)

    assert len(get_results(ben, "/meetups")) == expected_count
