from datetime import timedelta

import pytest
from django.utils import timezone

from playbow.core.tasks import record_heartbeat
from test_support.clients import create_client


def test_health_stays_200_while_reporting_stalled_scheduler():
    response = create_client().get("/health")

    assert (response.status_code, response.json()) == (200, {"isSchedulerRunning": False})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(25, 200), (31, 503)])
def test_scheduler_check_fails_on_stale_heartbeat(time_machine, age_seconds, expected_status):
    record_heartbeat()
    time_machine.move_to(timezone.now() + timedelta(seconds=age_seconds))

    assert create_client().get("/health/scheduler").status_code == expected_status
