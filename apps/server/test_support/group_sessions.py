from test_support.clients import create_client


def post_invitation(host):
    return create_client(host).post("/group-sessions")


def post_join(guest, code):
    return create_client(guest).post("/group-sessions/join", {"code": code})


def start_group_session(host, guest):
    """Return the id of a new active session."""
    return post_join(guest, post_invitation(host).json()["code"]).json()["id"]
