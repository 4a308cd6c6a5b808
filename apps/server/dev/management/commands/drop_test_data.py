from django.core.management.base import BaseCommand, CommandError
from psycopg import sql

from dev.services import connect_to_maintenance_database, connect_to_redis, get_database_name

TEST_NAME_PREFIX = "playbow_test_"


class Command(BaseCommand):
    help = "Drops the database and the Redis keys of one whole-app test run."
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        name = get_database_name()
        if not name.startswith(TEST_NAME_PREFIX):
            raise CommandError(f"Database name={name!r} does not start with {TEST_NAME_PREFIX!r}.")
        with connect_to_maintenance_database() as database:
            database.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
        redis = connect_to_redis()
        for key in redis.scan_iter(f"{name}:*"):
            redis.delete(key)
