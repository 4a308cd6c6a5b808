import zoneinfo
from datetime import timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from playbow.accounts.models import MAX_OWNER_NAME_LENGTH, AccountType, Gender, User
from playbow.core.serializers import OptionalTextField, QuerySerializer, TextField
from playbow.photos.serializers import PhotoUrlField
from playbow.profiles import models
from playbow.profiles.models import Dog, Filter, PersonalityType
from playbow.profiles.selectors import DogProfile, get_own_dogs

MIN_BIRTH_YEAR = 1995
TIME_ZONE_NAMES = zoneinfo.available_timezones()


class OwnerSummarySerializer(serializers.Serializer[User]):
    """A user as other users see them."""

    id = serializers.UUIDField()
    name = serializers.CharField(source="display_name")
    photo_url = PhotoUrlField(source="photo_key")
    account_type = serializers.ChoiceField(AccountType.choices)


class DogSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    photo_url = PhotoUrlField(source="photo_key")


class DogSerializer(DogSummarySerializer):
    owner_id = serializers.UUIDField()
    sex = serializers.ChoiceField(Dog.Sex.choices)
    breed = serializers.CharField(allow_null=True)
    birth_year = serializers.IntegerField(allow_null=True)
    size = serializers.ChoiceField(Dog.Size.choices, allow_null=True)
    description = serializers.CharField(allow_null=True)
    is_neutered = serializers.BooleanField(allow_null=True)
    is_vaccinated = serializers.BooleanField(allow_null=True)
    personality_type = serializers.ChoiceField(PersonalityType.choices, allow_null=True)
    quiz_vector = serializers.ListField(child=serializers.IntegerField(), allow_null=True)


class DogProfileSerializer(DogSerializer):
    owner = OwnerSummarySerializer()
    distance_km = serializers.IntegerField(allow_null=True)
    compatibility = serializers.IntegerField(allow_null=True)

    def to_representation(self, instance: DogProfile) -> dict[str, Any]:
        # The response is flat: the dog's own fields beside the viewer-dependent ones.
        values = {**vars(instance.dog), **vars(instance), "owner": instance.dog.owner}
        return super().to_representation(values)


class DogInputSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=models.MAX_DOG_NAME_LENGTH)
    photo_url = PhotoUrlField(source="photo_key")
    sex = serializers.ChoiceField(Dog.Sex.choices)
    breed = OptionalTextField(max_length=models.MAX_BREED_LENGTH)
    birth_year = serializers.IntegerField(min_value=MIN_BIRTH_YEAR, required=False, allow_null=True)
    size = serializers.ChoiceField(Dog.Size.choices, required=False, allow_null=True)
    description = OptionalTextField(max_length=models.MAX_DESCRIPTION_LENGTH)
    is_neutered = serializers.BooleanField(required=False, allow_null=True)
    is_vaccinated = serializers.BooleanField(required=False, allow_null=True)

    def validate_birth_year(self, birth_year: int | None) -> int | None:
        # The easternmost time zone enters a new year 14 hours before UTC.
        latest_year = (timezone.now() + timedelta(hours=14)).year
        if birth_year is not None and birth_year > latest_year:
            raise serializers.ValidationError("The birth year can't be in the future.")
        return birth_year


class ProfileSerializer(OwnerSummarySerializer):
    email = serializers.CharField()
    gender = serializers.ChoiceField(Gender.choices)
    time_zone = serializers.CharField()
    has_location = serializers.SerializerMethodField()
    dogs = serializers.SerializerMethodField()

    def get_has_location(self, user: User) -> bool:
        return hasattr(user, "location")

    @extend_schema_field(DogSerializer(many=True))
    def get_dogs(self, user: User) -> object:
        return DogSerializer(get_own_dogs(user), many=True).data


class ProfileInputSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=MAX_OWNER_NAME_LENGTH)
    photo_url = PhotoUrlField(source="photo_key")
    gender = serializers.ChoiceField(Gender.choices)
    account_type = serializers.ChoiceField(AccountType.choices)
    time_zone = serializers.CharField()

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in TIME_ZONE_NAMES:
            raise serializers.ValidationError("That time zone isn't known.")
        return time_zone


class FilterSerializer(serializers.Serializer[Filter]):
    gender = serializers.ChoiceField(models.GENDER_FILTER_VALUES)
    account_type = serializers.ChoiceField(models.ACCOUNT_TYPE_FILTER_VALUES)
    max_km = serializers.IntegerField(min_value=1, max_value=models.MAX_DISTANCE_KM)
    dog_sizes = serializers.ListField(
        child=serializers.ChoiceField(Dog.Size.choices), max_length=len(Dog.Size), default=[]
    )


class SelectedDogQuerySerializer(QuerySerializer):
    selected_dog_id = serializers.UUIDField(default=None)
