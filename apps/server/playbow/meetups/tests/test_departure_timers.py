from datetime import timedelta

import pytest

from test_support.clients import create_client
from test_support.meetups import post_action, run_scheduler


def post_timer(user, meetup):
    return post_action(user, meetup, "departure-timer", {"durationHours": 3})


@pytest.fixture
def timer(ana, meetup, contact, set_time_from_start, pushes):
    """Ana has arrived at the start, and has asked to be checked on three hours later."""
    set_time_from_start(minutes=0)
    post_action(ana, meetup, "check-ins")
    post_timer(ana, meetup)
    pushes.clear()


@pytest.fixture
def run_scheduler_at(set_time_from_start):
    def run_at(**offset):
        set_time_from_start(**offset)
        run_scheduler()

    return run_at


def test_timer_requires_arrival(ana, meetup, set_time_from_start):
    set_time_from_start(minutes=0)

    assert post_timer(ana, meetup).json()["code"] == "not_arrived"


@pytest.mark.parametrize(("seconds", "expected"), [(-1, []), (0, ["departure_prompt"])])
def test_prompt_is_due_at_timer_end(
    ana, timer, run_scheduler_at, get_push_kinds, seconds, expected
):
    run_scheduler_at(hours=3, seconds=seconds)

    assert get_push_kinds(ana) == expected


@pytest.mark.parametrize(("seconds", "expected"), [(-1, []), (0, ["departure_missed"])])
def test_alert_is_due_15_minutes_later(
    contact, timer, run_scheduler_at, get_push_kinds, seconds, expected
):
    run_scheduler_at(hours=3, minutes=15, seconds=seconds)

    assert get_push_kinds(contact) == expected


def test_home_safe_replaces_alert(ana, meetup, contact, timer, run_scheduler_at, get_push_kinds):
    post_action(ana, meetup, "safe")

    run_scheduler_at(hours=4)

    assert get_push_kinds(contact) == ["departure_confirmed"]


def test_added_time_postpones_alert(ana, meetup, contact, timer, run_scheduler_at, get_push_kinds):
    due_at = meetup.starts_at + timedelta(hours=4)
    create_client(ana).put(f"/meetups/{meetup.id}/departure-timer", {"dueAt": due_at})

    run_scheduler_at(hours=4, minutes=14)

    assert get_push_kinds(contact) == []


def test_own_report_does_not_stop_timer(ana, ben, contact, timer, run_scheduler_at, get_push_kinds):
    create_client(ana).post("/reports", {"reportedId": ben.id})

    run_scheduler_at(hours=4)

    assert get_push_kinds(contact) == ["departure_missed"]


def test_timer_alerts_after_missed_check_in(ana, meetup, contact, run_scheduler_at, get_push_kinds):
    run_scheduler_at(minutes=45)
    post_action(ana, meetup, "check-ins")
    post_timer(ana, meetup)

    run_scheduler_at(hours=4)

    assert get_push_kinds(contact) == ["check_in_missed", "alert_resolved", "departure_missed"]
