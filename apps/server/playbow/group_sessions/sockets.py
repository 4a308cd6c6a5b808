"""Tracks whether the members of a session are connected."""

from django.db import transaction

from playbow.accounts.models import User
from playbow.group_sessions.events import emit_group_state
from playbow.group_sessions.selectors import get_open_sessions


@transaction.atomic
def mark_member_online(user: User, socket_id: str) -> None:
    for session in get_open_sessions(user.id).select_for_update(no_key=True):
        session.presences.update_or_create(
            user=user, defaults={"is_online": True, "socket_id": socket_id}
        )
        emit_group_state(session)


@transaction.atomic
def mark_member_offline(user: User, socket_id: str) -> None:
    for session in get_open_sessions(user.id).select_for_update(no_key=True):
        has_newer_socket = session.presences.filter(user=user).exclude(socket_id=socket_id).exists()
        if not has_newer_socket:
            session.presences.update_or_create(
                user=user, defaults={"is_online": False, "socket_id": socket_id}
            )
            emit_group_state(session)
