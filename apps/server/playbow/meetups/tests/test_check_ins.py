import pytest

from test_support.meetups import get_meetup, post_action


@pytest.mark.parametrize(
    ("offset_seconds", "expected_status"), [(-1801, 409), (-1800, 201), (7200, 201), (7201, 409)]
)
def test_check_in_window(ana, meetup, set_time_from_start, offset_seconds, expected_status):
    set_time_from_start(seconds=offset_seconds)

    assert post_action(ana, meetup, "check-ins").status_code == expected_status


def test_unaccepted_meetup_allows_no_check_in(ana, proposal, set_time_from_start):
    set_time_from_start(minutes=0)

    assert post_action(ana, proposal, "check-ins").json()["code"] == "not_attending"


def test_repeated_check_in_is_pushed_once(
    ana, meetup, contact, set_time_from_start, get_push_kinds
):
    set_time_from_start(minutes=0)

    post_action(ana, meetup, "check-ins")
    post_action(ana, meetup, "check-ins")

    assert get_push_kinds(contact) == ["check_in_arrived"]


def test_contact_sees_only_check_ins_of_their_owner(ana, ben, meetup, contact, set_time_from_start):
    set_time_from_start(minutes=0)
    post_action(ana, meetup, "check-ins")
    post_action(ben, meetup, "check-ins")

    check_ins = get_meetup(contact, meetup).json()["checkIns"]

    assert [check_in["userId"] for check_in in check_ins] == [str(ana.id)]


def test_contact_sees_neither_note_nor_chat(meetup, contact):
    detail = get_meetup(contact, meetup).json()

    assert (detail["parkName"], detail["note"], detail["matchId"]) == ("Denny Park", None, None)


def test_contact_cannot_see_unaccepted_meetup(proposal, contact):
    assert get_meetup(contact, proposal).status_code == 404


@pytest.mark.parametrize("action", ["cancel", "check-ins", "safe", "help", "share-link"])
def test_contact_cannot_act_on_meetup(meetup, contact, set_time_from_start, action):
    set_time_from_start(minutes=0)

    assert post_action(contact, meetup, action).status_code == 404
