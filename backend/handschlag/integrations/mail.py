from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from handschlag.settings import Settings


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


def encode_address(address: str) -> str:
    """Return a domain such as müller.de in Punycode, because many servers lack SMTPUTF8."""
    validated = validate_email(address, check_deliverability=False)
    return validated.ascii_email or validated.normalized


async def send_smtp_mail(settings: Settings, mail: Mail) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = encode_address(mail.recipient)
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.body)
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        start_tls=settings.smtp_start_tls,
    )
