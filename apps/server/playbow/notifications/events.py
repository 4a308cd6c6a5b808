from playbow.core.events import SocketEvent
from playbow.notifications.serializers import PushPayloadSerializer

PUSH_MESSAGE = SocketEvent("push:message", PushPayloadSerializer)
