from datetime import timedelta

from django.utils import timezone

from playbow.meetups.models import Meetup
from playbow.meetups.tasks import process_due_deadlines
from test_support.clients import create_client, run_commit_callbacks


def post_meetup(proposer, match, lead_time=timedelta(days=1), **fields):
    body = {
        "matchId": match.id,
        "parkName": "Denny Park",
        "lat": 47.619,
        "lng": -122.341,
        "startsAt": timezone.now() + lead_time,
    }
    return create_client(proposer).post("/meetups", body | fields)


def create_proposal(proposer, match, **fields):
    return Meetup.objects.get(id=post_meetup(proposer, match, **fields).json()["id"])


def post_action(user, meetup, action, body=None):
    return create_client(user).post(f"/meetups/{meetup.id}/{action}", body)


def get_meetup(user, meetup):
    return create_client(user).get(f"/meetups/{meetup.id}")


def run_scheduler():
    with run_commit_callbacks():
        process_due_deadlines()
