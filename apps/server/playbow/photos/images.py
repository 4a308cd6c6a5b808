"""Conversion of an uploaded JPEG to the stored form."""

import io
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from playbow.photos.errors import DamagedPhotoError, PhotoFormatError, PhotoResolutionError

MAX_EDGE_PIXELS = 1080
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 85


def normalize_jpeg(file: IO[bytes]) -> bytes:
    """Return `file` as an upright RGB JPEG within MAX_EDGE_PIXELS, without EXIF or XMP data."""
    try:
        with Image.open(file, formats=["JPEG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise PhotoResolutionError
            # A reducing_gap of 1 lets the decoder skip the resolution that would be discarded.
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
            return encode_jpeg(ImageOps.exif_transpose(image))
    except UnidentifiedImageError as error:
        raise PhotoFormatError from error
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    except OSError as error:
        raise DamagedPhotoError from error


def encode_jpeg(image: Image.Image) -> bytes:
    # A greyscale or CMYK colour profile does not describe the converted pixels.
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    rgb_image = image.convert("RGB")
    rgb_image.info.clear()
    output = io.BytesIO()
    rgb_image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
