import pytest
from django.core.management import CommandError, call_command
from django.db import DataError

from playbow.parks import services
from playbow.parks.importing.records import ParkRecord
from playbow.parks.models import Park

ELM_RUN_CSV = "name,lat,lng\nElm Run,47.6,-122.3\n"


def test_output_counts_added_and_skipped_parks(run_import):
    output = run_import("name,lat,lng,access\nA,1,1,\nB,2,2,\nC,3,3,private\n")

    assert output == "Added: 2\nSkipped: 1\n  private: 1\n"


def test_second_import_adds_nothing(run_import):
    run_import(ELM_RUN_CSV)

    assert run_import(ELM_RUN_CSV) == "Added: 0\nSkipped: 1\n  already listed: 1\n"


def test_second_import_preserves_a_correction(run_import):
    correction = {"name": "Oak Run", "lat": 48, "is_fenced": True, "is_hidden": True}
    run_import(ELM_RUN_CSV)
    Park.objects.update(**correction)

    run_import(ELM_RUN_CSV)

    assert list(Park.objects.values(*correction)) == [correction]


def test_rows_with_equal_rounded_coordinates_are_one_park(run_import):
    run_import(ELM_RUN_CSV + "Oak Run,47.6000012,-122.3000034\n")

    assert Park.objects.get().name == "Elm Run"


def test_adjacent_enclosures_in_one_file_are_separate_parks(run_import):
    run_import(ELM_RUN_CSV + "Elm Run,47.6002,-122.3\n")

    assert Park.objects.count() == 2


def test_existing_park_with_the_same_name_within_50_m_is_not_duplicated(run_import):
    Park.objects.create(name="ELM RUN", lat=47.6007, lng=-122.3)

    run_import("name,lat,lng\nElm Run,47.6003,-122.3\n")

    assert Park.objects.count() == 1


def test_park_with_the_same_name_beyond_50_m_is_added(run_import):
    Park.objects.create(name="Elm Run", lat=47.6005, lng=-122.3)

    run_import(ELM_RUN_CSV)

    assert Park.objects.count() == 2


def test_park_with_another_name_within_50_m_is_added(run_import):
    Park.objects.create(name="Oak Run", lat=47.6001, lng=-122.3)

    run_import(ELM_RUN_CSV)

    assert Park.objects.count() == 2


def test_invalid_row_prevents_the_whole_import(run_import):
    with pytest.raises(CommandError):
        run_import(ELM_RUN_CSV + "Oak Run,north,west\n")

    assert not Park.objects.exists()


def test_database_error_rolls_back_earlier_batches(monkeypatch):
    monkeypatch.setattr(services, "INSERT_BATCH_SIZE", 1)
    valid_record = ParkRecord(name="Elm Run", lat=1, lng=1, is_fenced=None)
    invalid_record = ParkRecord(name="Oak\0Run", lat=2, lng=2, is_fenced=None)

    with pytest.raises(DataError):
        services.import_parks([valid_record, invalid_record])

    assert not Park.objects.exists()


def test_missing_file_is_reported(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_parks", tmp_path / "missing.csv")
