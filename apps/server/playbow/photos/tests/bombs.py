"""Small JPEG files that are expensive to decode."""

import struct

from test_support.photos import encode_image

START_OF_SCAN = b"\xff\xda"
END_OF_IMAGE = b"\xff\xd9"
SCAN_HEADER_LENGTH = 10


def build_pixel_bomb():
    """Return a JPEG whose header declares 65,000 by 65,000 pixels."""
    content = encode_image(size=(64, 48))
    return content.replace(struct.pack("!HH", 48, 64), struct.pack("!HH", 65_000, 65_000), 1)


def build_scan_bomb(size=(64, 48), scan_count=10_000):
    """Return a progressive JPEG that ends with `scan_count` empty scans."""
    content = encode_image(size=size, mode="L", progressive=True)
    scan_header = content[content.rindex(START_OF_SCAN) :][:SCAN_HEADER_LENGTH]
    return content.removesuffix(END_OF_IMAGE) + scan_header * scan_count + END_OF_IMAGE
