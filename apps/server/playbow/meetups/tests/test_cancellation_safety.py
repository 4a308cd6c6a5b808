"""Nobody but the attendee can silence an alert once check-in has opened."""

import pytest

from playbow.moderation.enforcement import ban_user
from playbow.safety_contacts.models import SafetyContact
from test_support.clients import create_client, get_results
from test_support.factories import create_match
from test_support.meetups import get_meetup, post_action, run_scheduler


@pytest.fixture(params=["cancel", "unmatch", "block", "report", "deletion", "ban"])
def end_meetup_as_ben(request, ana, ben, meetup):
    actions = {
        "cancel": lambda: post_action(ben, meetup, "cancel"),
        "unmatch": lambda: create_client(ben).post(f"/matches/{meetup.match_id}/leave"),
        "block": lambda: create_client(ben).post("/blocks", {"blockedId": ana.id}),
        "report": lambda: create_client(ben).post("/reports", {"reportedId": ana.id}),
        "deletion": lambda: create_client(ben).delete("/account"),
        "ban": lambda: ban_user(ben),
    }
    return actions[request.param]


@pytest.fixture
def get_alerts_at_deadline(cleo, set_time_from_start, get_push_kinds):
    def get_alerts():
        set_time_from_start(minutes=45)
        run_scheduler()
        return get_push_kinds(cleo)

    return get_alerts


@pytest.mark.parametrize(
    ("offset_seconds", "expected"), [(-1801, []), (-1800, ["check_in_missed"])]
)
def test_alert_stands_only_if_check_in_had_opened(
    contact,
    end_meetup_as_ben,
    set_time_from_start,
    get_alerts_at_deadline,
    offset_seconds,
    expected,
):
    set_time_from_start(seconds=offset_seconds)

    end_meetup_as_ben()

    assert get_alerts_at_deadline() == expected


def test_every_cause_reads_cancelled(ana, meetup, end_meetup_as_ben, set_time_from_start):
    set_time_from_start(minutes=-1)

    end_meetup_as_ben()

    assert get_meetup(ana, meetup).json()["status"] == "cancelled"


def test_every_cause_notifies_other_attendee(ana, end_meetup_as_ben):
    end_meetup_as_ben()

    assert get_results(ana, "/notifications")[0]["title"] == "Meetup cancelled"


def test_own_cancellation_stops_own_alert(
    ana, meetup, contact, set_time_from_start, get_alerts_at_deadline
):
    set_time_from_start(minutes=-1)

    post_action(ana, meetup, "cancel")

    assert get_alerts_at_deadline() == []


def test_safety_confirmation_stops_standing_alert(
    ana, ben, meetup, contact, set_time_from_start, get_alerts_at_deadline
):
    set_time_from_start(minutes=-1)
    post_action(ben, meetup, "cancel")

    post_action(ana, meetup, "safe")

    assert get_alerts_at_deadline() == []


def test_leaving_group_does_not_remove_contact_from_running_meetup(
    ana, ben, cleo, meetup, set_time_from_start, get_alerts_at_deadline
):
    group_match = create_match(ana, ben, cleo)
    SafetyContact.objects.create(user=ana, contact=cleo)
    set_time_from_start(minutes=-1)

    create_client(ben).post(f"/matches/{group_match.id}/leave")

    assert get_alerts_at_deadline() == ["check_in_missed"]


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 404)])
def test_detail_outlasts_block_until_24_hours_after_start(
    ana, ben, meetup, contact, set_time_from_start, offset_seconds, expected_status
):
    set_time_from_start(minutes=-1)
    create_client(ben).post("/blocks", {"blockedId": ana.id})

    set_time_from_start(hours=24, seconds=offset_seconds)

    assert get_meetup(ana, meetup).status_code == expected_status
    assert get_meetup(contact, meetup).status_code == expected_status
