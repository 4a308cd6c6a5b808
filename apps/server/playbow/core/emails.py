from typing import NotRequired, TypedDict

from django.core.mail import send_mail
from django.template.loader import render_to_string


class EmailLink(TypedDict):
    label: str
    url: str


class Email(TypedDict):
    """The content of one email. It is JSON-serializable, so it can be queued or stored."""

    to: str
    subject: str
    paragraphs: list[str]
    code: NotRequired[str]
    action: NotRequired[EmailLink]
    opt_out: NotRequired[EmailLink]


def send_email(email: Email) -> None:
    """Render `email` and hand it to the SMTP server. It blocks, so only Celery tasks call it."""
    send_mail(
        subject=email["subject"],
        message=render_to_string("core/email.txt", email),
        html_message=render_to_string("core/email.html", email),
        from_email=None,
        recipient_list=[email["to"]],
    )
