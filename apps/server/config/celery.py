"""The Celery application and its periodic schedule."""

import os
from datetime import timedelta

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

TASK_INTERVALS = {
    "playbow.accounts.tasks.purge_expired_credentials": timedelta(hours=1),
    "playbow.notifications.tasks.purge_old_notifications": timedelta(hours=1),
    "playbow.photos.tasks.purge_unused_photos": timedelta(hours=1),
}

app = Celery("playbow")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in TASK_INTERVALS.items()
}
