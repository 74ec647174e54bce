from sqlalchemy import CheckConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, BranchId, PrimaryKey, ServerTime
from karwan.rules import Language, Role


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(role = 'admin') = (branch_id IS NULL)", name="branch_by_role"),
        CheckConstraint("username = lower(username)", name="lowercase_username"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    username: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    branch_id: Mapped[BranchId | None] = mapped_column(index=True)
    phone: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str | None]
    active: Mapped[bool] = mapped_column(server_default=true())
    language: Mapped[Language] = mapped_column(server_default=Language.ENGLISH.value)
    password_hash: Mapped[str]
    created_at: Mapped[ServerTime]
