from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils.text import Truncator

from playbow.accounts.models import User
from playbow.chat.errors import ReadOnlyChatError
from playbow.chat.events import CHAT_MESSAGE
from playbow.chat.models import Message
from playbow.chat.selectors import get_messages
from playbow.matches.models import MatchMember
from playbow.matches.selectors import get_active_matches
from playbow.notifications.kinds import NotificationKind
from playbow.notifications.selectors import get_subscribed_ids
from playbow.notifications.services import Push, queue_push

PUSH_PREVIEW_LENGTH = 140


@transaction.atomic
def send_message(
    *, sender: User, match_id: UUID, body: str, client_id: UUID, meetup_id: UUID | None = None
) -> Message:
    """Store and deliver a message. A repeated `client_id` returns the stored message."""
    # The row lock serializes the assignment of sequence numbers.
    matches = get_active_matches(sender).select_for_update(of=["self"], no_key=True)
    match = get_object_or_404(matches, id=match_id)
    message, is_new = Message.objects.get_or_create(
        sender=sender,
        client_id=client_id,
        defaults={
            "match": match,
            "sequence": match.message_count + 1,
            "body": body,
            "meetup_id": meetup_id,
        },
    )
    if not is_new:
        return message
    # A block closes the match, so the recipients need no visibility filter.
    recipient_ids = set(match.member_ids) - {sender.id}
    recipients = User.objects.filter(id__in=recipient_ids, status=User.Status.ACTIVE)
    if not recipients.exists():
        raise ReadOnlyChatError

    match.message_count = message.sequence
    match.last_activity_at = message.sent_at
    match.save(update_fields=["message_count", "last_activity_at"])
    CHAT_MESSAGE.emit(message, user_ids=match.member_ids)
    # A meetup card has its own notification.
    if meetup_id is None:
        push_message(message, recipients)
    return message


def push_message(message: Message, recipients: QuerySet[User]) -> None:
    """Push `message` without storing a notification."""
    push = Push(
        kind=NotificationKind.MESSAGE,
        title=message.sender.name,
        body=Truncator(message.body).chars(PUSH_PREVIEW_LENGTH),
        target_id=message.match_id,
    )
    queue_push(push, user_ids=get_subscribed_ids(recipients, push.kind))


def mark_messages_read(*, user: User, match_id: UUID, message_id: UUID) -> None:
    """Advance the user's read position to `message_id`. The position never moves back."""
    message = get_object_or_404(get_messages(user=user, match_id=match_id), id=message_id)
    MatchMember.objects.filter(
        match_id=match_id, user=user, last_read_sequence__lt=message.sequence
    ).update(last_read_sequence=message.sequence)


def mark_match_seen(*, user: User, match_id: UUID) -> None:
    match = get_object_or_404(get_active_matches(user), id=match_id)
    match.members.filter(user=user).update(has_seen_match=True)
