from playbow.core.emails import send_email

EMAIL = {"to": "ana@example.com", "subject": "Subject", "paragraphs": ["<b>Tom & Rex</b>"]}


def test_html_part_escapes_user_text(mailoutbox):
    send_email(EMAIL)

    assert "&lt;b&gt;Tom &amp; Rex&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_text_part_keeps_user_text_unchanged(mailoutbox):
    send_email(EMAIL)

    assert "<b>Tom & Rex</b>" in mailoutbox[0].body
