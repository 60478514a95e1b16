import pytest
from aiosmtplib import SMTPException

from handschlag.integrations.mail import Mail, send_smtp_mail
from tests.support.inbox import Inbox

RECIPIENT = "erika@example.org"


@pytest.fixture
async def inbox(settings):
    """Receives what is sent with `settings`."""
    inbox = Inbox()
    async with inbox.serve_smtp() as port:
        settings.smtp_host, settings.smtp_port, settings.smtp_start_tls = "127.0.0.1", port, False
        yield inbox


async def test_german_text_arrives_unchanged(settings, inbox):
    await send_smtp_mail(settings, Mail(RECIPIENT, "Grüße", "Für Käufer und Verkäufer"))

    mail = await inbox.wait_for_mail(RECIPIENT)
    assert (mail["Subject"], mail.get_content().strip()) == ("Grüße", "Für Käufer und Verkäufer")


@pytest.mark.parametrize(
    ("recipient", "expected_recipient"),
    [
        ("erika@müller.example.org", "erika@xn--mller-kva.example.org"),
        ("erika@straße.example.org", "erika@xn--strae-oqa.example.org"),
    ],
)
async def test_international_domain_needs_no_smtputf8(
    settings, inbox, recipient, expected_recipient
):
    await send_smtp_mail(settings, Mail(recipient, "Code", "123456"))

    assert list(inbox.queues) == [expected_recipient]


async def test_required_starttls_never_falls_back_to_plain_text(settings, inbox):
    settings.smtp_start_tls = True

    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_smtp_mail(settings, Mail(RECIPIENT, "Code", "123456"))
