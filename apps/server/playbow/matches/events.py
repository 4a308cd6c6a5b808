from rest_framework import serializers

from playbow.core.events import SocketEvent
from playbow.matches.models import Match


class MatchClosedSerializer(serializers.Serializer[Match]):
    id = serializers.UUIDField()


MATCH_CLOSED = SocketEvent("match:closed", MatchClosedSerializer)
