from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass

from django.db import transaction

from playbow.parks.importing.name_index import ParkNameIndex
from playbow.parks.importing.records import ParkRecord, ParsedEntry, SkipReason
from playbow.parks.models import Park

INSERT_BATCH_SIZE = 2000


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    skipped_counts: Counter[SkipReason]


@transaction.atomic
def import_parks(entries: Iterable[ParsedEntry]) -> ImportSummary:
    """Add the parks in `entries` that are not listed yet. Existing parks are never modified."""
    existing_parks = Park.objects.only("name", "lat", "lng", "import_key")
    import_keys = {park.import_key for park in existing_parks}
    # New parks are not indexed: one file can list adjacent enclosures under the same name.
    name_index = ParkNameIndex(existing_parks)

    new_parks = []
    skipped_counts: Counter[SkipReason] = Counter()
    for entry in entries:
        if isinstance(entry, SkipReason):
            skipped_counts[entry] += 1
        elif entry.import_key in import_keys or name_index.has_duplicate(entry):
            skipped_counts[SkipReason.ALREADY_LISTED] += 1
        else:
            import_keys.add(entry.import_key)
            new_parks.append(build_park(entry))

    Park.objects.bulk_create(new_parks, batch_size=INSERT_BATCH_SIZE)
    return ImportSummary(added_count=len(new_parks), skipped_counts=skipped_counts)


def build_park(record: ParkRecord) -> Park:
    return Park(
        name=record.name,
        lat=record.lat,
        lng=record.lng,
        is_fenced=record.is_fenced,
        import_key=record.import_key,
    )
