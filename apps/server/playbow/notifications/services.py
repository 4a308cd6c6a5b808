from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from playbow.accounts.models import DeviceSession, User
from playbow.blocks.selectors import get_visible_users
from playbow.core.transactions import call_on_commit
from playbow.notifications.events import PUSH_MESSAGE
from playbow.notifications.kinds import TOGGLE_BY_KIND, NotificationKind, get_queue_name
from playbow.notifications.models import Notification, NotificationSettings, PushToken
from playbow.notifications.tasks import deliver_push


def notify_users(
    *,
    recipient_ids: Iterable[UUID],
    actor: User,
    kind: NotificationKind,
    title: str,
    body: str,
    target_id: UUID,
) -> list[Notification]:
    """Store a notification for each recipient, and push it after the transaction commits.

    Recipients who disabled `kind`, or whom `actor` cannot see, are skipped. A chat message is
    pushed but not stored.
    """
    recipients = get_visible_users(actor).filter(id__in=recipient_ids)
    if kind in TOGGLE_BY_KIND:
        recipients = recipients.exclude(**{f"notification_settings__{TOGGLE_BY_KIND[kind]}": False})
    notifications = [
        Notification(
            recipient_id=recipient_id,
            actor=actor,
            kind=kind,
            title=title,
            body=body,
            target_id=target_id,
        )
        for recipient_id in recipients.values_list("id", flat=True)
    ]
    if kind != NotificationKind.MESSAGE:
        Notification.objects.bulk_create(notifications)
    for notification in notifications:
        arguments = (notification.recipient_id, PUSH_MESSAGE.serialize(notification))
        call_on_commit(deliver_push.apply_async, arguments, queue=get_queue_name(kind))
    return notifications


def mark_notifications_read(*, user: User, notification_ids: list[UUID]) -> None:
    notifications = Notification.objects.filter(recipient=user, id__in=notification_ids)
    notifications.filter(read_at=None).update(read_at=timezone.now())


def update_notification_settings(*, user: User, **toggles: bool) -> NotificationSettings:
    return NotificationSettings.objects.update_or_create(user=user, defaults=toggles)[0]


def register_push_token(*, device_session: DeviceSession, token: str, platform: str) -> None:
    """Assign `token` to `device_session`, replacing its previous owner if it had one."""
    PushToken.objects.update_or_create(
        token=token,
        defaults={
            "platform": platform,
            "user": device_session.user,
            "device_session": device_session,
        },
    )
