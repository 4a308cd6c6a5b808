"""The record that every file format is parsed into, and the rules that the formats share."""

import unicodedata
from dataclasses import dataclass
from enum import StrEnum

from playbow.parks.importing.errors import ParkFileError
from playbow.parks.models import MAX_LATITUDE, MAX_LONGITUDE, MAX_PARK_NAME_LENGTH

DEFAULT_PARK_NAME = "Dog park"
PRIVATE_ACCESS_VALUES = {"private", "no", "customers", "members", "residents"}


class SkipReason(StrEnum):
    ALREADY_LISTED = "already listed"
    PRIVATE = "private"
    ON_LEASH = "on-leash"
    NOT_A_DOG_PARK = "not a dog park"


@dataclass(frozen=True)
class ParkRecord:
    name: str
    lat: float
    lng: float
    is_fenced: bool | None

    @property
    def import_key(self) -> str:
        """The coordinates to five decimals (about 1 m), which every file format provides."""
        return f"{self.lat:z.5f},{self.lng:z.5f}"


# The result of parsing one CSV row or Overpass element.
ParsedEntry = ParkRecord | SkipReason


def get_skip_reason(*, access: str, dog: str) -> SkipReason | None:
    """Return why these values of OpenStreetMap's `access` and `dog` tags exclude a park."""
    if access.lower() in PRIVATE_ACCESS_VALUES:
        return SkipReason.PRIVATE
    if dog.lower() == "leashed":
        return SkipReason.ON_LEASH
    if dog.lower() == "no":
        return SkipReason.NOT_A_DOG_PARK
    return None


def build_record(*, name: str, lat: float, lng: float, is_fenced: bool | None) -> ParkRecord:
    validate_coordinate("latitude", lat, MAX_LATITUDE)
    validate_coordinate("longitude", lng, MAX_LONGITUDE)
    return ParkRecord(name=clean_name(name), lat=lat, lng=lng, is_fenced=is_fenced)


def validate_coordinate(label: str, degrees: float, limit: int) -> None:
    if not -limit <= degrees <= limit:
        raise ParkFileError(f"{label} {degrees} is not between -{limit} and {limit}")


def clean_name(raw_name: str) -> str:
    name = " ".join(raw_name.split())
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ParkFileError(f"name {name!r} contains a control character")
    if len(name) > MAX_PARK_NAME_LENGTH:
        raise ParkFileError(f"name has {len(name)} characters; the limit is {MAX_PARK_NAME_LENGTH}")
    return name or DEFAULT_PARK_NAME
