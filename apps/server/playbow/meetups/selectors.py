"""Who can see which meetup."""

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from playbow.accounts.models import User
from playbow.matches.selectors import get_active_matches
from playbow.meetups import timing
from playbow.meetups.models import Meetup, Participant
from playbow.safety_contacts.selectors import get_links_in_force


def get_participations(user: User) -> QuerySet[Participant]:
    """Return the user's rows in meetups of an active match, or in an open safety window."""
    now = timezone.now()
    is_match_active = Exists(get_active_matches(user).filter(id=OuterRef("meetup__match_id")))
    is_in_safety_window = Q(
        response=Participant.Response.ACCEPTED,
        meetup__is_monitored=True,
        meetup__starts_at__lte=now + timing.CHECK_IN_LEAD_TIME,
        meetup__starts_at__gt=now - timing.SAFETY_ACCESS_DURATION,
    )
    return user.participations.filter(is_in_safety_window | Q(is_match_active))


def get_watched_attendees(contact: User) -> QuerySet[Participant]:
    """Return the attendees for whom `contact` is a safety contact."""
    check_in_opens_at = OuterRef("meetup__starts_at") - timing.CHECK_IN_LEAD_TIME
    links = get_links_in_force(check_in_opens_at).filter(contact=contact, user=OuterRef("user"))
    return Participant.objects.filter(
        Exists(links),
        response=Participant.Response.ACCEPTED,
        meetup__is_monitored=True,
        meetup__starts_at__gt=timezone.now() - timing.SAFETY_ACCESS_DURATION,
    )


def get_contacts(attendee: Participant) -> list[User]:
    links = get_links_in_force(attendee.meetup.check_in_opens_at).filter(user=attendee.user_id)
    return [link.contact for link in links.select_related("contact")]


def get_visible_meetups(viewer: User) -> QuerySet[Meetup]:
    own_ids = get_participations(viewer).values("meetup_id")
    watched_ids = get_watched_attendees(viewer).values("meetup_id")
    return Meetup.objects.filter(id__in=own_ids.union(watched_ids))


def get_current_meetups(viewer: User) -> QuerySet[Meetup]:
    """Return the open proposals, and the monitored meetups whose safety access has not ended."""
    now = timezone.now()
    is_open_proposal = Q(status=Meetup.Status.PROPOSED, starts_at__gt=now)
    is_monitored = Q(is_monitored=True, starts_at__gt=now - timing.SAFETY_ACCESS_DURATION)
    return get_visible_meetups(viewer).filter(is_open_proposal | is_monitored)
