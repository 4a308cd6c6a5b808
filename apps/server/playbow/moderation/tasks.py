from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from playbow.accounts.models import DeletedIdentity
from playbow.moderation.models import Report, ReportPhoto

EVIDENCE_RETENTION = timedelta(days=180)
DELETED_IDENTITY_RETENTION = timedelta(days=30)


@shared_task
def purge_expired_evidence() -> None:
    now = timezone.now()
    expired_reports = Report.objects.filter(
        resolved_at__lt=now - EVIDENCE_RETENTION, snapshot__isnull=False
    )
    ReportPhoto.objects.filter(report__in=expired_reports).delete()
    expired_reports.update(snapshot=None, detail=None)

    DeletedIdentity.objects.filter(
        deleted_at__lt=now - DELETED_IDENTITY_RETENTION, is_banned=False
    ).exclude(user__received_reports__state=Report.State.OPEN).delete()
