"""Parses a CSV file of parks, as a program or a spreadsheet saves it."""

import csv
import io
from collections.abc import Iterator, Mapping

from playbow.parks.importing.csv_columns import find_column_indexes
from playbow.parks.importing.errors import ParkFileError, prefix_errors
from playbow.parks.importing.records import ParsedEntry, build_record, get_skip_reason

DELIMITERS = ",;\t"
IS_FENCED_BY_VALUE = {
    "yes": True,
    "true": True,
    "1": True,
    "no": False,
    "false": False,
    "0": False,
    "": None,
}


def parse_csv(text: str, header_overrides: Mapping[str, str]) -> list[ParsedEntry]:
    rows = list(split_rows(text))
    if not rows:
        raise ParkFileError("the file has no header row")
    (header_row_number, header), *data_rows = rows
    with prefix_errors(f"row {header_row_number}"):
        column_indexes = find_column_indexes(header, header_overrides)

    entries = []
    for row_number, cells in data_rows:
        with prefix_errors(f"row {row_number}"):
            if len(cells) != len(header):
                raise ParkFileError(f"expected {len(header)} cells, found {len(cells)}")
            values = {field: cells[index] for field, index in column_indexes.items()}
            entries.append(parse_values(values))
    return entries


def split_rows(text: str) -> Iterator[tuple[int, list[str]]]:
    """Yield the trimmed cells of each non-empty row, with the number that a spreadsheet shows."""
    first_line = text.lstrip().partition("\n")[0]
    delimiter = max(DELIMITERS, key=first_line.count)
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [cell.strip() for cell in raw_cells]
            if any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise ParkFileError(f"row {row_number + 1}: invalid CSV quoting: {error}") from error


def parse_values(values: Mapping[str, str]) -> ParsedEntry:
    if skip_reason := get_skip_reason(access=values.get("access", ""), dog=values.get("dog", "")):
        return skip_reason
    return build_record(
        name=values["name"],
        lat=parse_degrees("latitude", values["lat"]),
        lng=parse_degrees("longitude", values["lng"]),
        is_fenced=parse_is_fenced(values.get("fenced", "")),
    )


def parse_degrees(label: str, value: str) -> float:
    try:
        # A coordinate is below 1,000, so a comma can only be its decimal separator.
        return float(value.replace(",", "."))
    except ValueError as error:
        raise ParkFileError(f"{label} {value!r} is not a number in decimal degrees") from error


def parse_is_fenced(value: str) -> bool | None:
    if value.lower() not in IS_FENCED_BY_VALUE:
        raise ParkFileError(f"fenced value {value!r} is not one of {list(IS_FENCED_BY_VALUE)}")
    return IS_FENCED_BY_VALUE[value.lower()]
