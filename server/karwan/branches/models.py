from typing import Any

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, PrimaryKey


class Branch(Base):
    """Lock a row with FOR NO KEY UPDATE; FOR UPDATE would block every insert that references it."""

    __tablename__ = "branches"
    __table_args__ = (CheckConstraint("code ~ '^[A-Z]{2,5}$' AND code <> 'TMP'", name="code"),)

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    city: Mapped[str]
    phone: Mapped[str | None]
    translations: Mapped[dict[str, Any]] = mapped_column(server_default="{}")
    last_shipment_number: Mapped[int] = mapped_column(server_default="0")
    last_batch_number: Mapped[int] = mapped_column(server_default="0")
    # A trigger on wallet_entries keeps this equal to their sum; services never write it.
    wallet_balance: Mapped[int] = mapped_column(BigInteger, server_default="0")
