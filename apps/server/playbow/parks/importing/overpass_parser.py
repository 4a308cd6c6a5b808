"""Parses an OpenStreetMap export in the Overpass API's JSON format."""

import json
from collections.abc import Mapping

from playbow.core.geography import Coordinates
from playbow.parks.importing.errors import ParkFileError, prefix_errors
from playbow.parks.importing.records import ParsedEntry, SkipReason, build_record, get_skip_reason

IS_FENCED_BY_FENCED_TAG = {"yes": True, "no": False}
IS_FENCED_BY_BARRIER_TAG = {"fence": True, "wall": True, "no": False}


def parse_overpass_json(text: str) -> list[ParsedEntry]:
    entries = []
    for element_number, element in enumerate(decode_elements(text), start=1):
        with prefix_errors(f"element {element_number}"):
            entries.append(parse_element(element))
    return entries


def decode_elements(text: str) -> list[object]:
    try:
        document = json.loads(text)
    except json.JSONDecodeError as error:
        raise ParkFileError(f"line {error.lineno}: invalid JSON: {error.msg}") from error
    match document:
        # After a timeout, Overpass returns valid JSON with the elements found so far.
        case {"remark": str(remark)} if "error" in remark:
            raise ParkFileError(f"the export is incomplete: {remark}")
        case {"elements": list(elements)}:
            return elements
    raise ParkFileError("expected an Overpass export: an object with an 'elements' list")


def parse_element(element: object) -> ParsedEntry:
    if not isinstance(element, dict):
        raise ParkFileError(f"expected an object, found {element!r}")
    tags = get_tags(element)
    if tags.get("leisure") != "dog_park":
        return SkipReason.NOT_A_DOG_PARK
    if skip_reason := get_skip_reason(access=tags.get("access", ""), dog=tags.get("dog", "")):
        return skip_reason
    position = get_position(element)
    return build_record(
        name=tags.get("name", ""), lat=position.lat, lng=position.lng, is_fenced=get_is_fenced(tags)
    )


def get_tags(element: Mapping[str, object]) -> dict[str, str]:
    tags = element.get("tags", {})
    if not isinstance(tags, dict) or not all(isinstance(value, str) for value in tags.values()):
        raise ParkFileError("'tags' is not an object with string values")
    return tags


def get_position(element: Mapping[str, object]) -> Coordinates:
    """Return the center of a way or relation, or the position of a node."""
    match element.get("center", element):
        case {"lat": float() | int() as lat, "lon": float() | int() as lng}:
            return Coordinates(lat=lat, lng=lng)
    raise ParkFileError("no numeric 'lat' and 'lon'; end the Overpass query with 'out center;'")


def get_is_fenced(tags: Mapping[str, str]) -> bool | None:
    if "fenced" in tags:
        return IS_FENCED_BY_FENCED_TAG.get(tags["fenced"])
    return IS_FENCED_BY_BARRIER_TAG.get(tags.get("barrier", ""))
