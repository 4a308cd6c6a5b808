from aiosmtpd.handlers import Message

from dev.polling import wait_until

REJECTED_DOMAIN = "rejected.example.com"


class Mailbox(Message):
    """An aiosmtpd handler. For REJECTED_DOMAIN it answers with an error that quotes the email."""

    def __init__(self):
        super().__init__()
        self.texts_by_address = {}

    def handle_message(self, message):
        address = message["X-RcptTo"]
        text = message.get_payload(0).get_payload(decode=True).decode()
        self.texts_by_address.setdefault(address, []).append(text)
        if address.endswith(REJECTED_DOMAIN):
            raise ValueError(f"Rejected for {address}: {text.splitlines()[0]}")

    def wait_for_sign_in_code(self, address):
        texts = wait_until(lambda: self.texts_by_address.get(address), f"an email to {address}")
        return texts[0].split()[0]
