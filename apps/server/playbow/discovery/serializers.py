from typing import Any

from rest_framework import serializers

from playbow.chat.serializers import MatchSerializer
from playbow.discovery.models import Swipe
from playbow.photos.serializers import PhotoUrlField
from playbow.profiles.models import Dog, PersonalityType
from playbow.profiles.selectors import DogProfile
from playbow.profiles.serializers import SelectedDogQuerySerializer


class DeckQuerySerializer(SelectedDogQuerySerializer):
    session_id = serializers.UUIDField(required=False)


class DeckCardSerializer(serializers.Serializer[DogProfile]):
    dog_id = serializers.UUIDField(source="dog.id")
    owner_id = serializers.UUIDField(source="dog.owner_id")
    name = serializers.CharField(source="dog.name")
    photo_url = PhotoUrlField(source="dog.photo_key")
    sex = serializers.ChoiceField(Dog.Sex.choices, source="dog.sex")
    size = serializers.ChoiceField(Dog.Size.choices, source="dog.size", allow_null=True)
    birth_year = serializers.IntegerField(source="dog.birth_year", allow_null=True)
    personality_type = serializers.ChoiceField(
        PersonalityType.choices, source="dog.personality_type", allow_null=True
    )
    distance_km = serializers.IntegerField()
    compatibility = serializers.IntegerField(allow_null=True)


class DeckSerializer(serializers.Serializer[Any]):
    results = DeckCardSerializer(many=True)


class SwipeSerializer(serializers.Serializer[Any]):
    client_id = serializers.UUIDField()
    dog_id = serializers.UUIDField()
    direction = serializers.ChoiceField(Swipe.Direction.choices)
    session_id = serializers.UUIDField(required=False, allow_null=True)
    selected_dog_id = serializers.UUIDField(required=False)


class SwipeResultSerializer(serializers.Serializer[Any]):
    matches = MatchSerializer(many=True)
    is_group_limit_reached = serializers.BooleanField()
