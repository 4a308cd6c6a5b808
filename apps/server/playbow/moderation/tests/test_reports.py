from datetime import timedelta

import pytest
from django.utils import timezone

from playbow.moderation.models import Report
from playbow.moderation.tasks import purge_expired_evidence
from test_support.clients import create_client, get_results
from test_support.factories import create_message
from test_support.photos import upload_photo
from test_support.reports import create_report, post_report


def test_one_tap_report_has_reason_other(ana, ben):
    assert post_report(ana, ben).json()["reason"] == "other"


def test_details_can_be_added_afterwards(ana, ben):
    report = create_report(ana, ben)

    create_client(ana).patch(f"/reports/{report.id}", {"reason": "fake", "detail": "Stock photo"})

    assert Report.objects.values_list("reason", "detail").get() == ("fake", "Stock photo")


def test_retried_report_creates_one_record(ana, ben):
    assert create_report(ana, ben) == create_report(ana, ben)


def test_past_match_who_blocked_first_can_be_reported(ana, ben, match):
    create_client(ben).post("/blocks", {"blockedId": ana.id})

    assert [row["userId"] for row in get_results(ana, "/past-matches")] == [str(ben.id)]
    assert post_report(ana, ben).status_code == 201


def test_stranger_who_blocked_first_looks_unknown(ana, ben):
    create_client(ben).post("/blocks", {"blockedId": ana.id})

    assert post_report(ana, ben).status_code == 404


def test_snapshot_holds_last_50_shared_messages(ana, ben, match):
    for index in range(55):
        create_message(match, ben, str(index))

    messages = create_report(ana, ben).snapshot["messages"]

    assert [message["body"] for message in messages] == [str(index) for index in range(5, 55)]


def test_evidence_outlasts_account_deletion(ana, ben):
    photo_url = upload_photo(ben)
    create_client(ben).patch("/me", {"photoUrl": photo_url})
    expected_content = create_client().get(photo_url).content
    report = create_report(ana, ben)

    create_client(ben).delete("/account")

    report.refresh_from_db()
    assert (report.snapshot["name"], report.photos.get().content) == ("Ben", expected_content)


@pytest.mark.parametrize(("age_days", "is_kept"), [(179, True), (181, False)])
def test_snapshot_is_purged_180_days_after_resolution(ana, ben, age_days, is_kept):
    create_report(ana, ben)
    Report.objects.update(state="reviewed", resolved_at=timezone.now() - timedelta(days=age_days))

    purge_expired_evidence()

    assert (Report.objects.get().snapshot is not None) == is_kept
