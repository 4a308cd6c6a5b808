from typing import Any

from playbow.accounts.models import User
from playbow.chat.events import CHAT_MESSAGE
from playbow.chat.serializers import MessageInputSerializer
from playbow.chat.services import send_message
from playbow.core.rate_limits import enforce_rate_limit
from playbow.core.serializers import validate_input


def handle_chat_send(user: User, payload: dict[str, Any]) -> dict[str, Any]:
    enforce_rate_limit("chat_message", user.id)
    message = send_message(sender=user, **validate_input(MessageInputSerializer, payload))
    return {"message": CHAT_MESSAGE.serialize(message)}
