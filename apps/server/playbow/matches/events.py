from rest_framework import serializers

from playbow.core.events import SocketEvent
from playbow.matches.models import Match


class MatchReferenceSerializer(serializers.Serializer[Match]):
    id = serializers.UUIDField()


MATCH_CLOSED = SocketEvent("match:closed", MatchReferenceSerializer)
MATCH_CHANGED = SocketEvent("match:changed", MatchReferenceSerializer)
