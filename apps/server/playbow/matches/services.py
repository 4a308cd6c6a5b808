from collections.abc import Sequence

from django.db import transaction

from playbow.accounts.models import User
from playbow.matches.events import MATCH_CLOSED
from playbow.matches.models import DeckExclusion, Match, MatchMember


@transaction.atomic
def create_match(*, kind: Match.Kind, members: Sequence[MatchMember]) -> Match | None:
    """Create a match from unsaved `members`. Return None if those users have ever had one."""
    match, is_new = Match.objects.get_or_create(
        member_ids=sorted(member.user_id for member in members), defaults={"kind": kind}
    )
    if not is_new:
        return None
    for member in members:
        member.match = match
    MatchMember.objects.bulk_create(members)
    return match


@transaction.atomic
def close_match(*, match: Match, closed_by: User) -> None:
    """Close `match` for all members, and separate `closed_by` from the others in every deck."""
    match.status = Match.Status.CLOSED
    match.save(update_fields=["status"])
    exclusions = []
    for other_id in set(match.member_ids) - {closed_by.id}:
        exclusions.append(DeckExclusion(user_id=closed_by.id, excluded_user_id=other_id))
        exclusions.append(DeckExclusion(user_id=other_id, excluded_user_id=closed_by.id))
    DeckExclusion.objects.bulk_create(exclusions, ignore_conflicts=True)
    MATCH_CLOSED.emit(match, user_ids=match.member_ids)
