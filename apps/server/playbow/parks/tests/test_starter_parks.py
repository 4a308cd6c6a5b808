from importlib import import_module

import pytest
from django.apps import apps

from playbow.core.geography import Coordinates
from playbow.parks.models import Park
from playbow.parks.selectors import get_nearest_parks

migration = import_module("playbow.parks.migrations.0002_starter_parks")

SEATTLE = Coordinates(lat=47.62, lng=-122.33)


@pytest.fixture(autouse=True)
def load_starter_parks(delete_starter_parks):
    migration.load_starter_parks(apps, schema_editor=None)


def test_migration_loads_about_400_parks():
    assert Park.objects.count() == pytest.approx(400, abs=25)


def test_starter_list_covers_seattle():
    assert len(get_nearest_parks(SEATTLE, radius_km=10, limit=50)) >= 10


def test_import_recognizes_renamed_starter_parks(run_import):
    Park.objects.update(name="Renamed")

    output = run_import(migration.STARTER_PARKS_PATH.read_text(encoding="utf-8"))

    assert output.startswith("Added: 0\n")
