from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, PrimaryKey, ServerTime, UserId


class AuthSession(Base):
    """One sign-in and its chain of refresh tokens. Deleting the row revokes all its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    generation: Mapped[int] = mapped_column(default=0)
    # The attempt that produced this generation; it may present the previous token again.
    attempt_id: Mapped[str | None]
    created_at: Mapped[ServerTime]
    expires_at: Mapped[datetime]


class SignInCounter(Base):
    """Password attempts or tracking views of one account or address in the current window."""

    __tablename__ = "sign_in_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
