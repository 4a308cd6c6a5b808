from playbow.core.events import SocketEvent
from playbow.live_sessions.serializers import LiveEndSerializer, LiveSessionSerializer

LIVE_START = SocketEvent("live:start", LiveSessionSerializer)
LIVE_END = SocketEvent("live:end", LiveEndSerializer)
