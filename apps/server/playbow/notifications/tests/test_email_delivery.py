import socket
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from django.utils import timezone

from playbow.notifications.services import queue_email
from playbow.notifications.tasks import send_queued_emails
from test_support.clients import run_commit_callbacks

EMAIL = {"to": "contact@example.com", "subject": "Alert", "paragraphs": ["Text"]}


@pytest.fixture
def smtp_server(settings, tmp_path):
    """An SMTP server on a free loopback port. It refuses connections until the test starts it."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
    server = Controller(Mailbox(tmp_path / "mailbox"), hostname="127.0.0.1", port=port)
    yield server
    server.stop()


def test_email_is_retried_until_smtp_server_accepts_it(ana, smtp_server, time_machine):
    with run_commit_callbacks():
        queue_email(EMAIL, actor=ana)
    for _ in range(10):
        time_machine.move_to(timezone.now() + timedelta(hours=2))
        send_queued_emails()

    smtp_server.start()
    time_machine.shift(timedelta(hours=2))
    send_queued_emails()

    assert [message["Subject"] for message in smtp_server.handler.mailbox] == ["Alert"]


def test_accepted_email_is_sent_once(ana, mailoutbox):
    queue_email(EMAIL, actor=ana)

    send_queued_emails()
    send_queued_emails()

    assert len(mailoutbox) == 1
