"""The Procfile's processes with the production settings, behind nginx, on loopback ports."""

import contextlib
import os
import secrets
import sysconfig
from urllib.parse import urlsplit

import psycopg
from aiosmtpd.controller import Controller
from django.conf import settings

from deploy.tests.mailbox import Mailbox
from deploy.tests.nginx import run_nginx
from deploy.tests.processes import read_procfile, run_command, run_in_background
from dev.ports import LOOPBACK_HOST, find_free_ports, wait_for_port
from dev.services import connect_to_maintenance_database, connect_to_redis


def build_production_environment(**overrides):
    """Return an environment without DJANGO_SETTINGS_MODULE or the defaults of dev.settings."""
    libpq_variables = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return {
        **libpq_variables,
        "PATH": os.pathsep.join([sysconfig.get_path("scripts"), os.environ["PATH"]]),
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": LOOPBACK_HOST,
        "PUBLIC_URL": f"https://{LOOPBACK_HOST}",
        "PROXY_COUNT": "1",
        "DATABASE_URL": os.environ["DATABASE_URL"],
        "REDIS_URL": settings.REDIS_URL,
        "EMAIL_URL": "dummymail://",
        **overrides,
    }


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        self.name = f"playbow_test_{secrets.token_hex(4)}"
        self.http_port, self.https_port, self.smtp_port, *self.web_ports = find_free_ports(5)
        self.url = f"https://{LOOPBACK_HOST}:{self.https_port}"
        self.web_addresses = [f"{LOOPBACK_HOST}:{port}" for port in self.web_ports]
        self.certificate_path = directory / "certificate.pem"
        self.mailbox = Mailbox()
        self.environment = build_production_environment(
            PUBLIC_URL=self.url,
            DATABASE_URL=urlsplit(os.environ["DATABASE_URL"])._replace(path=self.name).geturl(),
            REDIS_KEY_PREFIX=self.name,
            EMAIL_URL=f"smtp://{LOOPBACK_HOST}:{self.smtp_port}",
            MEDIA_ROOT=str(directory / "media"),
            STATIC_ROOT=str(directory / "static"),
            RATE_LIMIT_SIGN_IN_ATTEMPT_PER_IP="4/hour",
            RATE_LIMIT_CHAT_MESSAGE="10/hour",
        )

    @contextlib.contextmanager
    def run_processes(self):
        commands = read_procfile()
        with contextlib.ExitStack() as exit_stack:
            exit_stack.enter_context(create_database(self.name))
            exit_stack.callback(self.delete_redis_keys, "*")
            smtp_server = Controller(self.mailbox, hostname=LOOPBACK_HOST, port=self.smtp_port)
            smtp_server.start()
            exit_stack.callback(smtp_server.stop)
            exit_stack.enter_context(run_nginx(self))
            release = run_command(commands.pop("release"), self.environment)
            assert release.returncode == 0, release.stderr
            web_command = commands.pop("web")
            for port in self.web_ports:
                exit_stack.enter_context(
                    self.run_process(f"web_{port}", web_command, PORT=str(port))
                )
            for name, command in commands.items():
                exit_stack.enter_context(self.run_process(name, command))
            for port in [self.https_port, *self.web_ports]:
                wait_for_port(port)
            yield self

    def run_process(self, name, command, **variables):
        log_path = self.directory / f"{name}.log"
        return run_in_background(command, self.environment | variables, log_path)

    def execute_sql(self, statement):
        with psycopg.connect(self.environment["DATABASE_URL"]) as connection:
            connection.execute(statement)

    def delete_redis_keys(self, pattern):
        with connect_to_redis() as redis:
            for key in redis.scan_iter(f"{self.name}:{pattern}", count=10_000):
                redis.delete(key)

    def read_logs(self):
        return "".join(path.read_text() for path in sorted(self.directory.glob("*.log")))


@contextlib.contextmanager
def create_database(name):
    with connect_to_maintenance_database() as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            yield
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
