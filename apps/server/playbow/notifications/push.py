"""The push transport. `settings.PUSH_SENDER` names the class in use."""

from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from playbow.core.events import get_device_room
from playbow.notifications.events import PUSH_MESSAGE
from playbow.notifications.selectors import get_active_push_tokens

PushPayload = dict[str, Any]


class PushSender(Protocol):
    def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Deliver `payload` to the user's registered devices. An exception causes a retry."""


class SocketPushSender:
    """Delivers pushes over Socket.IO, which reaches only a running app."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        push_tokens = get_active_push_tokens().filter(user_id=user_id)
        rooms = [get_device_room(push_token.device_session_id) for push_token in push_tokens]
        PUSH_MESSAGE.publish(payload, rooms=rooms)


def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return sender_class()
