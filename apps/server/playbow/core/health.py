from datetime import timedelta

from django.utils import timezone

from playbow.core.models import SchedulerHeartbeat

MAX_HEARTBEAT_AGE = timedelta(seconds=30)


def is_scheduler_running() -> bool:
    return SchedulerHeartbeat.objects.filter(at__gt=timezone.now() - MAX_HEARTBEAT_AGE).exists()
