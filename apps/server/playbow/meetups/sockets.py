from playbow.accounts.models import User
from playbow.meetups.details import prefetch_details
from playbow.meetups.events import emit_to_viewers
from playbow.meetups.selectors import get_visible_meetups
from playbow.notifications.selectors import get_unread_alerts


def replay_unread_alerts(user: User, socket_id: str) -> None:
    """Emit `meetup:update` for each meetup about which the user has an unread alert."""
    meetup_ids = set(get_unread_alerts(user).values_list("target_id", flat=True))
    if meetup_ids:
        for meetup in prefetch_details(get_visible_meetups(user)).filter(id__in=meetup_ids):
            emit_to_viewers(meetup, [user])
