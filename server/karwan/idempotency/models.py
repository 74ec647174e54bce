from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, ServerTime, UserId


class IdempotencyRecord(Base):
    """The response columns are null only inside the transaction that claims the key."""

    __tablename__ = "idempotency_records"
    __table_args__ = (Index(None, "created_at", postgresql_using="brin"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    status_code: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[ServerTime]
