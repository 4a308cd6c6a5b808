from collections.abc import Iterable
from uuid import UUID

from playbow.accounts.models import User


def lock_users(user_ids: Iterable[UUID]) -> None:
    """Lock the users' rows until the transaction ends, in id order to avoid deadlocks.

    FOR NO KEY UPDATE still lets other transactions insert rows that reference these users.
    """
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    list(users.values_list("id"))
