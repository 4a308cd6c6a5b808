from django.core.management.base import BaseCommand

from dev.seeding.logins import MODERATOR_LOGIN, MODERATOR_PASSWORD, TEST_OWNERS


class Command(BaseCommand):
    help = "Prints the accounts that the seed command creates."

    def handle(self, *args: object, **options: object) -> None:
        emails = ", ".join(owner.email for owner in TEST_OWNERS)
        self.stdout.write(f"  Test logins       {emails}")
        self.stdout.write(f"  Moderator login   {MODERATOR_LOGIN} / {MODERATOR_PASSWORD}")
