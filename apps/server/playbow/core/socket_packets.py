"""Decoding of the Socket.IO packets that clients send."""

from socketio.packet import BINARY_EVENT, EVENT, Packet
from typing_extensions import Buffer

# The server would pass a client's event with one of these names to its life cycle handlers.
RESERVED_EVENT_NAMES = ("connect", "disconnect", "*")
UNHANDLED_EVENT_NAME = "malformed"


class ValidatedPacket(Packet):
    """Decodes a malformed event as one that has no handler, so that it is acknowledged.

    Socket.IO would drop the packet, and its sender would wait for the acknowledgement.
    """

    def decode(self, encoded_packet: Buffer) -> int:
        try:
            attachment_count = super().decode(encoded_packet)
        except (RecursionError, ValueError):
            attachment_count = 0
        if self.packet_type in (EVENT, BINARY_EVENT) and not is_valid_event(self.data):
            self.data = [UNHANDLED_EVENT_NAME]
        return attachment_count


def is_valid_event(data: object) -> bool:
    match data:
        case [str(event_name), *_]:
            return event_name not in RESERVED_EVENT_NAMES
    return False
