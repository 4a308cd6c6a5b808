import pytest

from test_support.meetups import post_action


@pytest.fixture(autouse=True)
def start_meetup(meetup, set_time_from_start):
    set_time_from_start(minutes=0)


def test_help_request_alerts_contact(ana, meetup, contact, pushes):
    post_action(ana, meetup, "help")

    assert [push["title"] for push in pushes[contact.id]] == ["Ana needs help"]


def test_other_attendee_learns_nothing(ana, ben, meetup, contact, pushes, socket_events):
    socket_events.records.clear()

    post_action(ana, meetup, "help")

    assert pushes[ben.id] == socket_events.get_payloads(ben, "meetup:update") == []


def test_help_request_without_contacts_is_refused(ana, meetup):
    assert post_action(ana, meetup, "help").json()["code"] == "no_safety_contacts"


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(299, 1), (300, 2)])
def test_help_is_emailed_once_in_five_minutes(
    ana, meetup, contact, set_time_from_start, mailoutbox, delay_seconds, expected_count
):
    post_action(ana, meetup, "help")
    set_time_from_start(seconds=delay_seconds)

    post_action(ana, meetup, "help")

    assert len(mailoutbox) == expected_count


def test_safety_confirmation_resolves_help_request(ana, meetup, contact, get_push_kinds):
    post_action(ana, meetup, "help")

    post_action(ana, meetup, "safe")

    assert get_push_kinds(contact) == ["help_requested", "alert_resolved"]


@pytest.mark.parametrize(("is_confirmed", "expected_count"), [(True, 1), (False, 0)])
def test_only_confirmed_email_contact_is_alerted(
    ana, meetup, mailoutbox, is_confirmed, expected_count
):
    ana.email_contacts.create(name="Mum", email="mum@example.com", is_confirmed=is_confirmed)

    post_action(ana, meetup, "help")

    assert len(mailoutbox) == expected_count


def test_alert_to_email_contact_has_opt_out_link(ana, meetup, mailoutbox):
    contact = ana.email_contacts.create(name="Mum", email="mum@example.com", is_confirmed=True)

    post_action(ana, meetup, "help")

    assert f"/links/contact/{contact.token}" in mailoutbox[0].body
