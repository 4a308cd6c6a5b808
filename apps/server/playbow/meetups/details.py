"""The parts of a meetup that one viewer may see."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from playbow.accounts.models import User
from playbow.blocks.selectors import get_visible_users
from playbow.meetups.models import CheckIn, Meetup, Participant
from playbow.meetups.selectors import get_visible_meetups, get_watched_attendees


@dataclass(frozen=True)
class MeetupDetail:
    meetup: Meetup
    # The viewer's own row. None for a safety contact who is not in the match.
    participant: Participant | None
    # The attendees who chose the viewer as a safety contact.
    watched_attendees: list[Participant]
    visible_user_ids: set[UUID]

    @property
    def match_id(self) -> UUID | None:
        return self.meetup.match_id if self.participant else None

    @property
    def note(self) -> str | None:
        return self.meetup.note if self.participant else None

    @property
    def own_safety(self) -> Participant | None:
        is_attendee = self.participant is not None and self.participant.is_attendee
        return self.participant if is_attendee and self.meetup.is_monitored else None

    @property
    def attendees(self) -> list[User]:
        users = [row.user for row in self.meetup.participants.all() if row.is_attendee]
        if self.participant or self.meetup.is_safety_window_open:
            return users
        return [user for user in users if user.id in self.visible_user_ids]

    @property
    def check_ins(self) -> list[CheckIn]:
        user_ids = {row.user_id for row in (self.participant, *self.watched_attendees) if row}
        return [
            check_in for check_in in self.meetup.check_ins.all() if check_in.user_id in user_ids
        ]


def prefetch_details(meetups: QuerySet[Meetup]) -> QuerySet[Meetup]:
    participants = Participant.objects.select_related("user", "departure_timer").order_by("id")
    return meetups.prefetch_related(
        Prefetch("participants", participants),
        Prefetch("check_ins", CheckIn.objects.order_by("at")),
    )


def build_meetup_details(viewer: User, meetups: Sequence[Meetup]) -> list[MeetupDetail]:
    """`meetups` must come from `prefetch_details`, and be visible to `viewer`."""
    watched_ids = get_watched_attendee_ids(viewer, meetups)
    # A participant sees every attendee, so only the viewer's other meetups need the query.
    watched_meetups = [meetup for meetup in meetups if find_participant(meetup, viewer) is None]
    visible_user_ids = get_visible_user_ids(viewer, watched_meetups) if watched_meetups else set()
    details = []
    for meetup in meetups:
        own_row = find_participant(meetup, viewer)
        watched_rows = [row for row in meetup.participants.all() if row.id in watched_ids]
        details.append(MeetupDetail(meetup, own_row, watched_rows, visible_user_ids))
    return details


def find_participant(meetup: Meetup, user: User) -> Participant | None:
    return next((row for row in meetup.participants.all() if row.user_id == user.id), None)


def get_watched_attendee_ids(viewer: User, meetups: Sequence[Meetup]) -> set[int]:
    if not any(meetup.is_monitored for meetup in meetups):
        return set()
    attendees = get_watched_attendees(viewer).filter(meetup__in=meetups)
    return set(attendees.values_list("id", flat=True))


def get_visible_user_ids(viewer: User, meetups: Sequence[Meetup]) -> set[UUID]:
    users = get_visible_users(viewer).filter(participations__meetup__in=meetups)
    return set(users.values_list("id", flat=True))


def get_meetup_detail(*, viewer: User, meetup_id: UUID) -> MeetupDetail:
    meetup = get_object_or_404(prefetch_details(get_visible_meetups(viewer)), id=meetup_id)
    return build_meetup_details(viewer, [meetup])[0]


def get_changed_meetup_detail(*, changed_by: User, meetup_id: UUID) -> MeetupDetail:
    """Skips the visibility query. The service that made the change has authorized `changed_by`."""
    meetup = prefetch_details(Meetup.objects.all()).get(id=meetup_id, participants__user=changed_by)
    return build_meetup_details(changed_by, [meetup])[0]
