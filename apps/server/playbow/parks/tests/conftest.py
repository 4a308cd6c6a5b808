import io

import pytest
from django.core.management import call_command

from playbow.parks.models import Park


@pytest.fixture(autouse=True)
def delete_starter_parks(db):
    """The migration's rows are present only until a transactional test flushes the database."""
    Park.objects.all().delete()


@pytest.fixture
def run_import(tmp_path):
    """A function that runs `import_parks` on a file with `text` and returns the output."""

    def run_command(text, *options, file_name="parks.csv", encoding="utf-8"):
        path = tmp_path / file_name
        path.write_bytes(text.encode(encoding))
        stdout = io.StringIO()
        call_command("import_parks", path, *options, stdout=stdout)
        return stdout.getvalue()

    return run_command
