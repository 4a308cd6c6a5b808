import pytest

from deploy.tests.deployment import build_production_environment
from deploy.tests.processes import run_command


def test_deployment_check_is_clean():
    command = "python manage.py check --deploy --fail-level DEBUG"

    result = run_command(command, build_production_environment())

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("prefix", ["unset SECRET_KEY;", "SECRET_KEY="])
def test_application_refuses_to_start_without_secret_key(prefix):
    result = run_command(f"{prefix} python -m config.asgi", build_production_environment())

    assert "ImproperlyConfigured" in result.stderr
    assert "SECRET_KEY" in result.stderr.splitlines()[-1]
