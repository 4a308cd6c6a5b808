from collections import defaultdict
from typing import ClassVar
from uuid import UUID

from playbow.notifications.push import PushPayload, PushSender


class FakePushSender(PushSender):
    """Records payloads in memory."""

    payloads_by_user_id: ClassVar[defaultdict[UUID, list[PushPayload]]] = defaultdict(list)

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.payloads_by_user_id[user_id].append(payload)
