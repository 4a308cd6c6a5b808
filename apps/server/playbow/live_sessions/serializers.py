from typing import Any

from rest_framework import serializers

from playbow.core.serializers import CoordinatesSerializer, TextField
from playbow.live_sessions.models import LiveSession
from playbow.live_sessions.selectors import NearbyPark
from playbow.parks.models import MAX_PARK_NAME_LENGTH
from playbow.profiles.serializers import DogSummarySerializer, OwnerSummarySerializer

DURATION_MINUTES_OPTIONS = [30, 60, 120]


class ParkSerializer(serializers.Serializer[NearbyPark]):
    id = serializers.UUIDField(source="park.id")
    name = serializers.CharField(source="park.name")
    lat = serializers.FloatField(source="park.lat")
    lng = serializers.FloatField(source="park.lng")
    is_fenced = serializers.BooleanField(source="park.is_fenced", allow_null=True)
    distance_km = serializers.IntegerField()


class ParkListSerializer(serializers.Serializer[Any]):
    results = ParkSerializer(many=True)


class VenueSerializer(CoordinatesSerializer):
    """A listed park or a named map pin."""

    park_name = TextField(max_length=MAX_PARK_NAME_LENGTH)


class LiveSessionInputSerializer(VenueSerializer):
    duration_minutes = serializers.ChoiceField(DURATION_MINUTES_OPTIONS)
    dog_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, required=False)


class LiveSessionSerializer(VenueSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    owner = OwnerSummarySerializer(source="user")
    dogs = DogSummarySerializer(many=True)
    started_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()


class LiveSessionListSerializer(serializers.Serializer[Any]):
    results = LiveSessionSerializer(many=True)


class LiveEndSerializer(serializers.Serializer[LiveSession]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
