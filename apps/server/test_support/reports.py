from playbow.moderation.models import Report
from test_support.clients import create_client


def post_report(reporter, reported):
    return create_client(reporter).post("/reports", {"reportedId": reported.id})


def create_report(reporter, reported):
    return Report.objects.get(id=post_report(reporter, reported).json()["id"])
