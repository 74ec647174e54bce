from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from karwan.orm import Base, ServerTime


class Entity(StrEnum):
    SHIPMENT = auto()
    BATCH = auto()
    EXPENSE = auto()
    HANDOVER = auto()
    USER = auto()
    BRANCH = auto()
    NOTIFICATION = auto()
    # Not a synced collection: the entry only makes clients refetch their payout queries.
    PAYOUT = auto()


class Feed(Base):
    """The change counter of one branch, or of the administrators."""

    __tablename__ = "feeds"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(BigInteger)


class Change(Base):
    """A feed's positions have no gaps and follow commit order, so a gap means pruned rows."""

    __tablename__ = "changes"
    __table_args__ = (Index(None, "created_at", postgresql_using="brin"),)

    feed_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    entity: Mapped[Entity]
    entity_id: Mapped[UUID]
    created_at: Mapped[ServerTime]
