from test_support.clients import create_client
from test_support.factories import create_message


def get_export(user):
    return create_client(user).get("/account/export").json()


def test_export_has_profile_with_dogs(ana):
    profile = get_export(ana)["profile"]

    assert (profile["email"], profile["dogs"][0]["name"]) == (ana.email, "Archie")


def test_export_has_only_own_messages(ana, ben, match):
    create_message(match, ana, "Mine")
    create_message(match, ben, "Theirs")

    assert [message["body"] for message in get_export(ana)["messages"]] == ["Mine"]
