"""Finds the park fields in a CSV header."""

from collections.abc import Mapping

from playbow.parks.importing.errors import ParkFileError

DEFAULT_HEADERS_BY_FIELD = {
    "name": ["name"],
    "lat": ["lat", "latitude"],
    "lng": ["lng", "lon", "long", "longitude"],
    "fenced": ["fenced"],
    "access": ["access"],
    "dog": ["dog"],
}
REQUIRED_FIELDS = {"name", "lat", "lng"}


def find_column_indexes(header: list[str], header_overrides: Mapping[str, str]) -> dict[str, int]:
    """Return the column index of each field in `header`.

    `header_overrides` maps a field to the header that replaces its defaults, and makes it required.
    """
    column_indexes = {}
    for field, default_headers in DEFAULT_HEADERS_BY_FIELD.items():
        candidates = [header_overrides[field]] if field in header_overrides else default_headers
        indexes = find_matching_indexes(header, candidates)
        is_required = field in REQUIRED_FIELDS or field in header_overrides
        if len(indexes) == 1:
            column_indexes[field] = indexes[0]
        elif indexes or is_required:
            raise ParkFileError(
                f"expected one column named {' or '.join(map(repr, candidates))}, "
                f"found {len(indexes)} in {header}; "
                f"make the header the first row, or select the column with --{field}-column"
            )
    return column_indexes


def find_matching_indexes(header: list[str], candidates: list[str]) -> list[int]:
    folded_candidates = {candidate.casefold() for candidate in candidates}
    return [index for index, cell in enumerate(header) if cell.casefold() in folded_candidates]
