from django.db import models


class NotificationKind(models.TextChoices):
    # `target_id` is a match id.
    MATCH = "match"
    GROUP_MATCH = "group_match"
    MESSAGE = "message"
    # `target_id` is a live session id.
    NEARBY_LIVE = "nearby_live"
    # `target_id` is the id of the user who added the contact.
    SAFETY_CONTACT_ADDED = "safety_contact_added"
    # `target_id` is a meetup id.
    MEETUP_PROPOSED = "meetup_proposed"
    MEETUP_ACCEPTED = "meetup_accepted"
    MEETUP_DECLINED = "meetup_declined"
    MEETUP_CANCELLED = "meetup_cancelled"
    CHECK_IN_PROMPT = "check_in_prompt"
    CHECK_IN_ARRIVED = "check_in_arrived"
    CHECK_IN_MISSED = "check_in_missed"
    DEPARTURE_PROMPT = "departure_prompt"
    DEPARTURE_CONFIRMED = "departure_confirmed"
    DEPARTURE_MISSED = "departure_missed"
    HELP_REQUESTED = "help_requested"
    ALERT_RESOLVED = "alert_resolved"


# The NotificationSettings field that disables each kind.
TOGGLE_BY_KIND = {
    NotificationKind.MATCH: "matches",
    NotificationKind.GROUP_MATCH: "matches",
    NotificationKind.MESSAGE: "messages",
    NotificationKind.NEARBY_LIVE: "nearby_live",
    NotificationKind.MEETUP_PROPOSED: "meetups",
    NotificationKind.MEETUP_ACCEPTED: "meetups",
    NotificationKind.MEETUP_DECLINED: "meetups",
    NotificationKind.MEETUP_CANCELLED: "meetups",
}

# Safety notifications have no toggle.
SAFETY_KINDS = frozenset(NotificationKind) - TOGGLE_BY_KIND.keys()


# The app keeps these on screen until the recipient dismisses them.
ALERT_KINDS = (
    NotificationKind.CHECK_IN_MISSED,
    NotificationKind.DEPARTURE_MISSED,
    NotificationKind.HELP_REQUESTED,
)


def get_queue_name(kind: NotificationKind) -> str:
    """Return the Celery queue for pushes of `kind`, so that an alert never waits behind others."""
    if kind in SAFETY_KINDS:
        return "safety"
    return "live" if kind == NotificationKind.NEARBY_LIVE else "default"
