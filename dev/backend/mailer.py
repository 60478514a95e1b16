from handschlag.integrations.mail import Mail


class ConsoleMailer:
    """Prints each mail and keeps the latest one per recipient for `GET /dev/mailbox`."""

    def __init__(self) -> None:
        self.latest_mail_by_recipient: dict[str, Mail] = {}

    async def send_mail(self, mail: Mail) -> None:
        self.latest_mail_by_recipient[mail.recipient] = mail
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)
