import logging

from celery import shared_task
from django.utils import timezone

from playbow.meetups import timing
from playbow.meetups.deadlines import get_due_attendee_keys, process_attendee_deadlines
from playbow.meetups.events import emit_status_update
from playbow.meetups.models import Meetup

logger = logging.getLogger(__name__)


@shared_task
def process_due_deadlines() -> None:
    for meetup_id, user_id in get_due_attendee_keys():
        try:
            process_attendee_deadlines(meetup_id=meetup_id, user_id=user_id)
        except Exception:
            # The row stays due for the next run, and must not delay other attendees' alerts.
            logger.exception("Processing the deadlines of meetup_id=%s failed.", meetup_id)


@shared_task
def complete_finished_meetups() -> None:
    finished_meetups = Meetup.objects.filter(
        status=Meetup.Status.ACCEPTED, starts_at__lt=timezone.now() - timing.MEETUP_DURATION
    )
    for meetup_id in finished_meetups.values_list("id", flat=True):
        if finished_meetups.filter(id=meetup_id).update(status=Meetup.Status.DONE):
            emit_status_update(meetup_id)
