import asyncio

from aiosmtplib import SMTPException

from handschlag.integrations.mail import Mail, send_smtp_mail
from handschlag.tasks.celery_app import celery_app, settings

# Replaces the arguments, which hold the sign-in code, in the worker's log records and events.
REDACTED_ARGUMENTS = "(redacted)"


@celery_app.task(
    autoretry_for=(SMTPException,),
    retry_backoff=True,
    max_retries=6,
    retry_kwargs={"argsrepr": REDACTED_ARGUMENTS},
)
def deliver_mail(recipient: str, subject: str, body: str) -> None:
    asyncio.run(send_smtp_mail(settings, Mail(recipient, subject, body)))


class QueuedMailer:
    """Hands each mail to the Celery worker."""

    async def send_mail(self, mail: Mail) -> None:
        await asyncio.to_thread(  # type: ignore[call-arg]  # celery-types lacks argsrepr
            deliver_mail.apply_async,
            (mail.recipient, mail.subject, mail.body),
            argsrepr=REDACTED_ARGUMENTS,
        )
