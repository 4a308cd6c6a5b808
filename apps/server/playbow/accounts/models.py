from typing import ClassVar

from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import AbstractBaseUser, BaseUserManager, PermissionsMixin
from django.db import models
from django.utils import timezone

from playbow.core.models import UuidModel

MAX_OWNER_NAME_LENGTH = 40


class Gender(models.TextChoices):
    FEMALE = "female"
    MALE = "male"
    NONBINARY = "nonbinary"
    UNSPECIFIED = "unspecified"


class AccountType(models.TextChoices):
    OWNER = "owner"
    WALKER = "walker"
    RESCUE = "rescue"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, auth_sub: str, password: str) -> "User":
        return self.create(
            auth_sub=auth_sub, password=make_password(password), is_staff=True, is_superuser=True
        )


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    class Status(models.TextChoices):
        ACTIVE = "active"
        BANNED = "banned"
        DELETED = "deleted"

    # The Apple subject, or the normalized email address.
    auth_sub = models.CharField("login", max_length=255, unique=True)
    # The verified address that receives alerts. Empty if Apple supplied none.
    email = models.EmailField(blank=True)
    name = models.CharField(max_length=MAX_OWNER_NAME_LENGTH, blank=True)
    photo_key = models.CharField(max_length=100, blank=True)
    gender = models.CharField(max_length=16, choices=Gender, default=Gender.UNSPECIFIED)
    account_type = models.CharField(max_length=16, choices=AccountType, default=AccountType.OWNER)
    time_zone = models.CharField(max_length=64, default="UTC")
    status = models.CharField(max_length=16, choices=Status, default=Status.ACTIVE)
    apple_refresh_token = models.TextField(blank=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "auth_sub"

    class Meta:
        # The deck query tests these fields of each nearby owner without reading the table.
        indexes = [
            models.Index(fields=["id", "status", "gender", "account_type"], name="user_deck_filter")
        ]

    def __str__(self) -> str:
        return self.display_name

    @property
    def display_name(self) -> str:
        return "Deleted user" if self.is_deleted else self.name

    @property
    def is_deleted(self) -> bool:
        return self.status == self.Status.DELETED


class DeviceSession(UuidModel):
    """One sign-in on one phone. Its access tokens, refresh tokens and sockets end with it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    refreshed_at = models.DateTimeField(default=timezone.now, db_index=True)
    revoked_at = models.DateTimeField(null=True, db_index=True)


class SignInCode(models.Model):
    """The newest one-time code sent to an email address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class UsedAppleNonce(models.Model):
    """The nonce of an Apple identity token that has signed in, kept until the token expires."""

    nonce_hash = models.CharField(max_length=64, primary_key=True)
    expires_at = models.DateTimeField()


class DeletedIdentity(models.Model):
    """The keyed hash of a deleted account's `auth_sub`, which lets a ban outlast deletion."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True)
    auth_sub_hash = models.CharField(max_length=64, db_index=True)
    is_banned = models.BooleanField(default=False)
    # The account that the same identity created after the deletion.
    successor = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    deleted_at = models.DateTimeField(default=timezone.now)
