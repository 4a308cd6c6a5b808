"""The moderator's tool."""

import base64
from typing import Any

from django.contrib import admin
from django.core.exceptions import BadRequest, PermissionDenied
from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from django.utils import timezone

from playbow.accounts.models import DeletedIdentity, User
from playbow.moderation.admin_login import ThrottledLoginForm
from playbow.moderation.enforcement import ban_user, remove_photo, unban_user
from playbow.moderation.models import Report

admin.site.site_header = admin.site.site_title = "Playbow moderation"
admin.site.site_url = None
admin.site.login_form = ThrottledLoginForm


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin[Report]):
    list_display = ["created_at", "reported", "reason", "detail", "reporter", "state"]
    list_filter = ["state", "reason"]
    ordering = ["created_at"]
    fields = ["state", "reason", "detail", "reporter", "created_at"]
    change_form_template = "moderation/report.html"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        if not request.GET:
            return HttpResponseRedirect(f"?state__exact={Report.State.OPEN}")
        return super().changelist_view(request, extra_context)

    def change_view(
        self,
        request: HttpRequest,
        object_id: str,
        form_url: str = "",
        extra_context: dict[str, Any] | None = None,
    ) -> HttpResponse:
        report = self.get_object(request, object_id)
        if report is None:
            return super().change_view(request, object_id)
        if request.method == "POST":
            self.apply_action(request, report)
            return HttpResponseRedirect(request.get_full_path())
        return super().change_view(request, object_id, form_url, build_evidence_context(report))

    @transaction.atomic
    def apply_action(self, request: HttpRequest, report: Report) -> None:
        if not request.user.has_perm("moderation.moderate_report"):
            raise PermissionDenied
        match request.POST.get("action"):
            case "mark_reviewed":
                state, message = Report.State.REVIEWED, "Marked the report as reviewed."
            case "ban":
                ban_user(report.reported)
                state, message = Report.State.ACTIONED, "Banned the reported user."
            case "unban":
                unban_user(report.reported)
                state, message = Report.State.REVIEWED, "Unbanned the reported user."
            case "remove_photo":
                photo = get_object_or_404(report.photos, photo_key=request.POST.get("photo_key"))
                remove_photo(owner=report.reported, photo_key=photo.photo_key)
                state, message = Report.State.ACTIONED, "Removed a photo."
            case action:
                raise BadRequest(f"Unknown action={action!r}.")
        Report.objects.filter(id=report.id).update(state=state, resolved_at=timezone.now())
        self.log_change(request, report, message)
        self.message_user(request, message)


def build_evidence_context(report: Report) -> dict[str, Any]:
    reported = report.reported
    published_keys = set(reported.photos.filter(expires_at=None).values_list("key", flat=True))
    is_identity_banned = DeletedIdentity.objects.filter(user=reported, is_banned=True).exists()
    return {
        "is_banned": reported.status == User.Status.BANNED or is_identity_banned,
        "other_reports": reported.received_reports.exclude(id=report.id).order_by("-created_at"),
        "photos": [
            {
                "key": photo.photo_key,
                "base64": base64.b64encode(photo.content).decode(),
                "is_published": photo.photo_key in published_keys,
            }
            for photo in report.photos.all()
        ],
    }
