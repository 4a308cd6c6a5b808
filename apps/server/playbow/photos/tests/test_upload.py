import io
from datetime import timedelta

import pytest
from django.utils import timezone
from PIL import ExifTags, Image

from playbow.photos.tasks import purge_unused_photos
from test_support.clients import create_client
from test_support.factories import UserFactory
from test_support.photos import encode_image, post_photo, upload_photo


def upload_and_download(content):
    photo_url = post_photo(UserFactory(), content).json()["photoUrl"]
    return Image.open(io.BytesIO(create_client().get(photo_url).getvalue()))


@pytest.mark.parametrize(
    "options",
    [
        {"progressive": True},
        {"mode": "L"},
        {"mode": "CMYK"},
        {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (8, 8))]},
    ],
)
def test_ordinary_jpeg_variant_is_stored_as_rgb_jpeg(options):
    image = upload_and_download(encode_image(**options))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (64, 48))


def test_large_photo_is_scaled_to_1080_pixels():
    assert upload_and_download(encode_image(size=(4000, 3000))).size == (1080, 810)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_download(encode_image(size=(64, 48), exif=exif)).size == (48, 64)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (47.0, 36.0, 0.0)}

    image = upload_and_download(encode_image(exif=exif, xmp=b"<gps/>", comment=b"home"))

    assert {"exif", "xmp", "comment"}.isdisjoint(image.info)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(encode_image(image_format="PNG"), "photo_not_jpeg", id="png"),
        pytest.param(b"plain text", "photo_not_jpeg", id="text"),
        pytest.param(encode_image(size=(800, 800))[:2000], "photo_damaged", id="truncated"),
        pytest.param(encode_image().ljust(5 * 1024 * 1024 + 1), "photo_too_large", id="over-5-mb"),
        pytest.param(encode_image((7100, 7100), "L"), "photo_resolution_too_high", id="over-50-mp"),
    ],
)
def test_unacceptable_file_is_refused_with_its_cause(content, expected_code):
    assert post_photo(UserFactory(), content).json()["code"] == expected_code


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (25, 404)])
def test_unused_photo_is_purged_after_one_day(time_machine, age_hours, expected_status):
    photo_url = upload_photo(UserFactory())
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    purge_unused_photos()

    assert create_client().get(photo_url).status_code == expected_status
