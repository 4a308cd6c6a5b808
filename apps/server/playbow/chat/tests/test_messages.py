import uuid
from functools import partial

import pytest

from playbow.chat.models import Message
from test_support.clients import create_client, emit_chat_send, get_results
from test_support.concurrency import run_concurrently
from test_support.factories import create_message
from test_support.queries import count_request_queries


def send_text(sender, match, body="Hello", **fields):
    return emit_chat_send(sender, {"matchId": str(match.id), "body": body, **fields})


def test_message_is_emitted_to_other_member(ana, ben, match, socket_events):
    acknowledgement = send_text(ana, match)

    assert socket_events.get_payloads(ben, "chat:message") == [acknowledgement["message"]]


def test_message_is_pushed_to_other_member_only(ana, ben, match, pushes):
    send_text(ana, match, "Park at 5?")

    assert [(push["title"], push["body"]) for push in pushes[ben.id]] == [("Ana", "Park at 5?")]
    assert pushes[ana.id] == []


def test_messages_toggle_disables_push(ana, ben, match, pushes):
    create_client(ben).patch("/me/notification-settings", {"messages": False})

    send_text(ana, match)

    assert pushes[ben.id] == []


def test_message_is_not_listed_in_notifications(ana, ben, match):
    send_text(ana, match)

    assert get_results(ben, "/notifications") == []


def test_retry_is_acknowledged_with_stored_message(ana, match):
    client_id = str(uuid.uuid4())
    first_acknowledgement = send_text(ana, match, clientId=client_id)

    assert send_text(ana, match, clientId=client_id) == first_acknowledgement
    assert match.messages.count() == 1


def test_body_length_is_counted_in_code_points(ana, match):
    assert send_text(ana, match, "🐕" * 1000)["message"]["body"] == "🐕" * 1000


@pytest.mark.parametrize("body", ["", " \n", "a" * 1001, "nul\x00", "\ud800", None, {"a": 1}])
def test_invalid_body_gets_field_error(ana, match, body):
    assert list(send_text(ana, match, body)["error"]["fields"]) == ["body"]


@pytest.mark.parametrize("payload", [None, "text", [], {}, {"matchId": [], "body": "Hello"}])
def test_malformed_payload_gets_error_acknowledgement(ana, payload):
    assert emit_chat_send(ana, payload)["error"]["status"] == 400


def test_non_member_cannot_send(cleo, match):
    assert send_text(cleo, match)["error"]["code"] == "not_found"


def test_chat_is_rate_limited(ana, match, set_rate_limit):
    set_rate_limit("chat_message", "1/minute")
    send_text(ana, match)

    assert send_text(ana, match)["error"]["status"] == 429


@pytest.mark.django_db(transaction=True)
def test_concurrent_messages_get_consecutive_sequence_numbers(ana, ben, match):
    senders = [partial(send_text, ana, match), partial(send_text, ben, match)] * 3

    acknowledgements = run_concurrently(*senders)

    assert {item["message"]["sequence"] for item in acknowledgements} == {1, 2, 3, 4, 5, 6}


def test_messages_are_paged_newest_first(ana, match):
    for index in range(35):
        create_message(match, ana, str(index))
    client = create_client(ana)

    first_page = client.get(f"/matches/{match.id}/messages").json()
    last_page = client.get(f"/matches/{match.id}/messages", {"cursor": first_page["next"]}).json()

    bodies = [message["body"] for message in first_page["results"] + last_page["results"]]
    assert bodies == [str(index) for index in reversed(range(35))]
    assert last_page["next"] is None


def test_50000_messages_need_same_query_count_as_one(ana, ben, match):
    path = f"/matches/{match.id}/messages"
    create_message(match, ben)
    expected_count = count_request_queries(ana, path)
    Message.objects.bulk_create(
        Message(match=match, sender=ben, sequence=sequence, body="Hello")
        for sequence in range(2, 50_001)
    )

    assert count_request_queries(ana, path) == expected_count
    assert len(get_results(ana, path)) == 30
