import asyncio

from aiosmtplib import SMTPException

from handschlag.integrations.mail import Mail, send_smtp_mail
from handschlag.tasks.celery_app import celery_app, settings


@celery_app.task(autoretry_for=(SMTPException,), retry_backoff=True, max_retries=6)
def deliver_mail(recipient: str, subject: str, body: str) -> None:
    asyncio.run(send_smtp_mail(settings, Mail(recipient, subject, body)))


class QueuedMailer:
    """Hands each mail to the Celery worker."""

    async def send_mail(self, mail: Mail) -> None:
        await asyncio.to_thread(  # type: ignore[call-arg]  # celery-types lacks argsrepr
            deliver_mail.apply_async,
            (mail.recipient, mail.subject, mail.body),
            # Keeps the sign-in code out of the worker's log.
            argsrepr="(redacted)",
        )
