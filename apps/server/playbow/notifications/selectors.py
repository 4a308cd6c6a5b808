from django.db.models import QuerySet

from playbow.accounts.models import User
from playbow.blocks.selectors import build_visibility_filter
from playbow.notifications.kinds import ALERT_KINDS
from playbow.notifications.models import Notification, NotificationSettings, PushToken


def get_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(build_visibility_filter(user, "actor"), recipient=user)


def get_unread_notifications(user: User) -> QuerySet[Notification]:
    return get_notifications(user).filter(read_at=None)


def get_unread_alerts(user: User) -> QuerySet[Notification]:
    return get_unread_notifications(user).filter(kind__in=ALERT_KINDS).order_by("-created_at")


def get_notification_settings(user: User) -> NotificationSettings:
    return NotificationSettings.objects.filter(user=user).first() or NotificationSettings(user=user)


def get_active_push_tokens() -> QuerySet[PushToken]:
    return PushToken.objects.filter(device_session__revoked_at=None)
