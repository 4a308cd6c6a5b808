from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from psycopg import errors, sql

from dev.services import connect_to_maintenance_database, connect_to_redis, get_database_name


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, creates the database if it is missing, and migrates it."
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        connect_to_redis()
        create_database_if_missing(get_database_name())
        call_command("migrate", verbosity=0)


def create_database_if_missing(name: str) -> None:
    with connect_to_maintenance_database() as database:
        if database.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            database.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except errors.InsufficientPrivilege as error:
            raise CommandError(
                f"The role cannot create database {name}. Set DATABASE_URL to a CREATEDB role."
            ) from error
