from playbow.core.errors import BadRequestError, PayloadTooLargeError

UNAVAILABLE_PHOTO_MESSAGE = "That photo isn't available. Please add it again."


class PhotoFileTooLargeError(PayloadTooLargeError):
    default_code = "photo_too_large"
    default_detail = "That photo is larger than 5 MB."


class PhotoResolutionError(BadRequestError):
    default_code = "photo_resolution_too_high"
    default_detail = "That photo has more than 50 megapixels."


class PhotoFormatError(BadRequestError):
    default_code = "photo_not_jpeg"
    default_detail = "That file isn't a JPEG. Photos must be JPEG images."


class DamagedPhotoError(BadRequestError):
    default_code = "photo_damaged"
    default_detail = "That photo is damaged or incomplete."
