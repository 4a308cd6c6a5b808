import csv
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations

STARTER_PARKS_PATH = Path(__file__).parent.parent / "data" / "starter_parks.csv"
IS_FENCED_BY_VALUE = {"yes": True, "no": False, "": None}


def load_starter_parks(apps: Apps, schema_editor: object) -> None:
    park_model = apps.get_model("parks", "Park")
    with STARTER_PARKS_PATH.open(encoding="utf-8", newline="") as file:
        parks = [
            park_model(
                name=row["name"],
                lat=float(row["lat"]),
                lng=float(row["lng"]),
                is_fenced=IS_FENCED_BY_VALUE[row["fenced"]],
                # The file's coordinates have the five decimals of an import key.
                import_key=f"{row['lat']},{row['lng']}",
            )
            for row in csv.DictReader(file)
        ]
    park_model.objects.bulk_create(parks, ignore_conflicts=True)


class Migration(migrations.Migration):
    dependencies = [("parks", "0001_initial")]

    operations = [migrations.RunPython(load_starter_parks, migrations.RunPython.noop)]
