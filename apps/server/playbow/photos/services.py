import uuid
from collections.abc import Iterable
from datetime import timedelta
from typing import IO

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from playbow.accounts.models import User
from playbow.core.transactions import call_on_commit
from playbow.photos.errors import UNAVAILABLE_PHOTO_MESSAGE
from playbow.photos.images import normalize_jpeg
from playbow.photos.models import Photo
from playbow.photos.tasks import purge_unused_photos

UNUSED_PHOTO_LIFETIME = timedelta(hours=24)


def store_photo(*, owner: User, file: IO[bytes]) -> Photo:
    content = ContentFile(normalize_jpeg(file))
    # The row precedes the file, so the purge finds the file even if this process dies.
    photo = Photo.objects.create(
        key=f"photos/{uuid.uuid4().hex}.jpg",
        owner=owner,
        expires_at=timezone.now() + UNUSED_PHOTO_LIFETIME,
    )
    default_storage.save(photo.key, content)
    return photo


def attach_photo(*, owner: User, key: str) -> None:
    """Mark an upload as in use, or raise ValidationError if `owner` has no upload with `key`."""
    photos = owner.photos.filter(Q(expires_at=None) | Q(expires_at__gt=timezone.now()), key=key)
    if not photos.update(expires_at=None):
        raise ValidationError({"photo_url": UNAVAILABLE_PHOTO_MESSAGE})


def delete_photos(*, keys: Iterable[str]) -> None:
    """Expire the photos, and have their files removed after the transaction commits."""
    Photo.objects.filter(key__in=keys).update(expires_at=timezone.now())
    call_on_commit(purge_unused_photos.delay)
