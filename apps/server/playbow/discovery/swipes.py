"""Recording of swipes, and the matches that they create."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404

from playbow.accounts.locks import lock_users
from playbow.accounts.models import User
from playbow.discovery.announcements import announce_pair_match
from playbow.discovery.models import Swipe
from playbow.matches.models import DeckExclusion, Match, MatchMember
from playbow.matches.services import create_match
from playbow.profiles.errors import DogRequiredError
from playbow.profiles.models import Dog
from playbow.profiles.selectors import get_visible_dogs


@transaction.atomic
def record_swipe(*, swiper: User, client_id: UUID, dog_id: UUID, direction: str) -> Swipe:
    """Store a swipe. A repeated `client_id` or `dog_id` returns the first swipe unchanged."""
    owner_id = get_object_or_404(Dog.objects.exclude(owner=swiper), id=dog_id).owner_id
    # With both users locked, the second of two simultaneous boops sees the first.
    lock_users([swiper.id, owner_id])
    dog = get_object_or_404(get_visible_dogs(swiper), id=dog_id)
    if not swiper.dogs.exists():
        raise DogRequiredError

    earlier_swipe = swiper.swipes.filter(Q(client_id=client_id) | Q(dog=dog)).first()
    if earlier_swipe is not None:
        return earlier_swipe

    swipe = Swipe.objects.create(swiper=swiper, client_id=client_id, dog=dog, direction=direction)
    if direction == Swipe.Direction.BOOP:
        create_pair_match_if_mutual(swipe)
    return swipe


def create_pair_match_if_mutual(boop: Swipe) -> None:
    other_user_id = boop.dog.owner_id
    reciprocal_boop = (
        Swipe.objects.filter(
            swiper_id=other_user_id, dog__owner=boop.swiper, direction=Swipe.Direction.BOOP
        )
        .order_by("created_at")
        .first()
    )
    if reciprocal_boop is None:
        return
    if DeckExclusion.objects.filter(user=boop.swiper, excluded_user_id=other_user_id).exists():
        return
    match = create_match(
        kind=Match.Kind.PAIR,
        members=[
            MatchMember(user_id=other_user_id, dog=boop.dog),
            MatchMember(user=boop.swiper, dog_id=reciprocal_boop.dog_id),
        ],
    )
    if match is not None:
        boop.created_matches.add(match)
        announce_pair_match(match)
