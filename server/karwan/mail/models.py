from datetime import datetime
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, PrimaryKey, ServerTime
from karwan.rules import Language


class MailMessage(Base):
    """A message written in the business transaction and sent later by the worker."""

    __tablename__ = "mail_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("sent_at IS NULL")),)

    id: Mapped[PrimaryKey]
    recipient: Mapped[str]
    template: Mapped[str]
    language: Mapped[Language]
    context: Mapped[dict[str, Any]]
    # Set by scheduled jobs, so that a repeated run queues nothing twice.
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    last_error: Mapped[str | None]
    next_attempt_at: Mapped[ServerTime]
    created_at: Mapped[ServerTime]
    sent_at: Mapped[datetime | None]
