from django.contrib.auth.models import Group
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils.crypto import get_random_string

from playbow.accounts.models import User
from playbow.moderation.groups import MODERATORS_GROUP_NAME

PASSWORD_LENGTH = 24


class Command(BaseCommand):
    help = "Creates an admin login in the Moderators group, and prints its generated password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("login")

    def handle(self, *args: object, login: str, **options: object) -> None:
        if User.objects.filter(auth_sub=login).exists():
            raise CommandError(f"A user with login={login!r} already exists.")
        password = get_random_string(PASSWORD_LENGTH)
        moderator = User(auth_sub=login, is_staff=True)
        moderator.set_password(password)
        moderator.save()
        moderator.groups.add(Group.objects.get(name=MODERATORS_GROUP_NAME))
        self.stdout.write(password)
