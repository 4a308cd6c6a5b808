from collections import defaultdict
from collections.abc import Iterable

from playbow.core.geography import Position, compute_distance_km
from playbow.parks.importing.records import ParkRecord
from playbow.parks.models import Park

DUPLICATE_RADIUS_KM = 0.05
# About 111 m, so every park within DUPLICATE_RADIUS_KM is in the same or an adjacent bucket.
BUCKET_HEIGHT_DEGREES = 0.001


class ParkNameIndex:
    """Recognizes a park that two sources give the same name and slightly different coordinates.

    Parks are bucketed by latitude as well, because thousands of them share the default name.
    """

    def __init__(self, parks: Iterable[Park]) -> None:
        self._parks_by_key: dict[tuple[str, int], list[Park]] = defaultdict(list)
        for park in parks:
            self._parks_by_key[park.name.casefold(), compute_bucket(park)].append(park)

    def has_duplicate(self, record: ParkRecord) -> bool:
        bucket = compute_bucket(record)
        return any(
            compute_distance_km(park, record) <= DUPLICATE_RADIUS_KM
            for nearby_bucket in (bucket - 1, bucket, bucket + 1)
            for park in self._parks_by_key.get((record.name.casefold(), nearby_bucket), [])
        )


def compute_bucket(position: Position) -> int:
    return round(position.lat / BUCKET_HEIGHT_DEGREES)
