"""The event and the notifications that follow a new match."""

from itertools import permutations

from playbow.chat.events import MATCH_NEW
from playbow.chat.selectors import get_match_rows
from playbow.matches.models import Match
from playbow.notifications.kinds import NotificationKind
from playbow.notifications.services import notify_users


def announce_pair_match(match: Match) -> None:
    members = list(match.members.select_related("user"))
    # A new match has no messages, so its row is the same for every member.
    MATCH_NEW.emit(get_match_rows(members[0].user).get(id=match.id), user_ids=match.member_ids)
    for recipient, other_member in permutations(members):
        notify_users(
            recipient_ids=[recipient.user_id],
            actor=other_member.user,
            kind=NotificationKind.MATCH,
            title="It's a match!",
            body=f"You and {other_member.user.name} booped each other's dogs.",
            target_id=match.id,
        )
