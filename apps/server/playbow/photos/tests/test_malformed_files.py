import io
import struct

import pytest
from PIL import ExifTags, Image, TiffTags

from playbow.photos.images import normalize_jpeg
from playbow.photos.tests.bombs import build_pixel_bomb, build_scan_bomb
from test_support.photos import encode_image, post_photo

# EXIF entries, each as its tag, type, value count and value.
ROTATED_ORIENTATION = (ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
EMPTY_ORIENTATION = (ExifTags.Base.Orientation, TiffTags.SHORT, 0, 0)
TEXT_RESOLUTION = (ExifTags.Base.XResolution, TiffTags.ASCII, 2, ord("x"))


def encode_exif(entries):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries))
    return header + b"".join(struct.pack("<HHII", *entry) for entry in entries) + bytes(4)


def test_pixel_bomb_is_refused(ana):
    assert post_photo(ana, build_pixel_bomb()).json()["code"] == "photo_resolution_too_high"


def test_scan_bomb_is_refused(ana):
    assert post_photo(ana, build_scan_bomb()).json()["code"] == "photo_damaged"


@pytest.mark.parametrize(
    ("entries", "expected_size"),
    [([EMPTY_ORIENTATION], (64, 48)), ([ROTATED_ORIENTATION, TEXT_RESOLUTION], (48, 64))],
)
def test_malformed_exif_tag_is_ignored(entries, expected_size):
    content = encode_image(size=(64, 48), exif=encode_exif(entries))

    normalized_content = normalize_jpeg(io.BytesIO(content))

    assert Image.open(io.BytesIO(normalized_content)).size == expected_size
