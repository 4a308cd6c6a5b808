import pytest

from config.celery import app


@pytest.fixture
def task_names():
    app.loader.import_default_modules()
    return set(app.tasks)


def test_every_scheduled_task_exists(task_names):
    assert app.conf.beat_schedule.keys() <= task_names


def test_every_purge_task_is_scheduled(task_names):
    unscheduled_names = task_names - app.conf.beat_schedule.keys()

    assert [name for name in unscheduled_names if ".purge_" in name] == []
