from pathlib import Path

from django.core.management.base import BaseCommand, CommandError, CommandParser

from playbow.parks.importing.csv_columns import DEFAULT_HEADERS_BY_FIELD
from playbow.parks.importing.errors import ParkFileError
from playbow.parks.importing.files import read_park_file
from playbow.parks.services import import_parks


class Command(BaseCommand):
    help = "Add the dog parks in a CSV file or an Overpass JSON export."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="a UTF-8 CSV file, or a .json Overpass export")
        for field, default_headers in DEFAULT_HEADERS_BY_FIELD.items():
            parser.add_argument(
                f"--{field}-column",
                metavar="HEADER",
                help=f"header of the CSV's {field} column (default: {', '.join(default_headers)})",
            )

    def handle(self, *, file: Path, **options: str | None) -> None:
        header_overrides = {
            field: header
            for field in DEFAULT_HEADERS_BY_FIELD
            if (header := options[f"{field}_column"])
        }
        try:
            entries = read_park_file(file, header_overrides)
        except ParkFileError as error:
            raise CommandError(f"{file}: {error}. Nothing was imported.") from error

        summary = import_parks(entries)
        self.stdout.write(f"Added: {summary.added_count}")
        self.stdout.write(f"Skipped: {summary.skipped_counts.total()}")
        for reason, count in summary.skipped_counts.most_common():
            self.stdout.write(f"  {reason}: {count}")
