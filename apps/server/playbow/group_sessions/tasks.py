from celery import shared_task
from django.utils import timezone

from playbow.group_sessions.models import GroupSession
from playbow.group_sessions.services import end_sessions


@shared_task
def end_expired_sessions() -> None:
    end_sessions(GroupSession.objects.filter(expires_at__lte=timezone.now()))
