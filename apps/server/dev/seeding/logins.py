"""The test logins. An owner signs in with the code that arrives in the development inbox."""

from dataclasses import dataclass

from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import Group

from playbow.accounts.models import User
from playbow.moderation.groups import MODERATORS_GROUP_NAME

MODERATOR_LOGIN = "moderator"
MODERATOR_PASSWORD = "playbow-dev"


@dataclass(frozen=True)
class SampleOwner:
    name: str
    gender: str
    dog_name: str
    dog_sex: str

    @property
    def email(self) -> str:
        return f"{self.name.lower()}@example.com"


TEST_OWNERS = [
    SampleOwner("Alex", "nonbinary", "Biscuit", "male"),
    SampleOwner("Sam", "male", "Waffles", "female"),
    SampleOwner("Jo", "female", "Domino", "male"),
]


def create_moderator() -> None:
    moderator = User.objects.create(
        auth_sub=MODERATOR_LOGIN, password=make_password(MODERATOR_PASSWORD), is_staff=True
    )
    moderator.groups.add(Group.objects.get(name=MODERATORS_GROUP_NAME))
