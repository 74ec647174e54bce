"""Sends queued mail. A message is retried with backoff until the SMTP server accepts it."""

from datetime import timedelta

import aiosmtplib
import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from karwan.database import open_transaction
from karwan.dates import get_now
from karwan.mail.models import MailMessage
from karwan.mail.rendering import render_message
from karwan.mail.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 30
RETRY_DELAY_STEP = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=15)

# The row stays locked while it is sent, so parallel workers never take the same message.
NEXT_DUE_MESSAGE = (
    select(MailMessage)
    .where(MailMessage.sent_at.is_(None), MailMessage.next_attempt_at <= func.now())
    .order_by(MailMessage.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)

logger = structlog.get_logger()


async def send_message(settings: MailSettings, message: MailMessage) -> None:
    await aiosmtplib.send(
        render_message(message, settings.smtp_sender),
        recipients=[message.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def record_failure(message: MailMessage, error: Exception) -> None:
    message.last_error = f"{type(error).__name__}: {error}"
    delay = min(RETRY_DELAY_STEP * message.attempt_count, MAX_RETRY_DELAY)
    message.next_attempt_at = get_now() + delay
    # The error's text can quote the recipient, so it stays in the row.
    logger.warning("mail_failed", message_id=str(message.id), error_type=type(error).__name__)


async def send_queued_mail(engine: AsyncEngine, settings: MailSettings) -> None:
    """Send each due message in its own transaction. Stop early when SMTP is unreachable."""
    if not settings.smtp_host:
        return
    while True:
        async with open_transaction(engine) as session:
            message = await session.scalar(NEXT_DUE_MESSAGE)
            if message is None:
                return
            message.attempt_count += 1
            try:
                await send_message(settings, message)
            except Exception as error:
                record_failure(message, error)
                if isinstance(error, OSError):
                    return
            else:
                message.sent_at = get_now()
                logger.info("mail_sent", message_id=str(message.id), template=message.template)
