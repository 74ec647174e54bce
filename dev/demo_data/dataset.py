from collections import defaultdict
from collections.abc import Iterable
from random import Random
from typing import Any, TypeVar
from uuid import UUID

from clock import Clock, get_hour
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.models import metadata
from karwan.notifications.models import Notification, NotificationKind
from karwan.orm import Base
from karwan.users.models import User

Row = TypeVar("Row", bound=Base)

FIRST_NOTIFICATION_HOUR = get_hour(2, 0)
LAST_READ_HOUR = 11.5


class Dataset:
    """The rows to insert, with the clock, random source and password hash that they share."""

    def __init__(self, clock: Clock, seed: int, password_hash: str) -> None:
        self.clock = clock
        self.random = Random(seed)
        self.password_hash = password_hash
        self.rows: defaultdict[str, list[Any]] = defaultdict(list)

    def create_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def add_row(self, row: Row) -> Row:
        self.rows[row.__tablename__].append(row)
        return row

    def list_rows(self, model: type[Row]) -> list[Row]:
        return self.rows[model.__tablename__]

    def notify_users(
        self,
        users: Iterable[User],
        kind: NotificationKind,
        hour: float,
        *,
        actor: User,
        target_type: str,
        target_id: UUID,
        **params: str | int,
    ) -> None:
        if hour < FIRST_NOTIFICATION_HOUR:
            return
        timestamp = self.clock.get_timestamp(hour)
        for user in users:
            self.add_row(
                Notification(
                    id=self.create_id(),
                    user_id=user.id,
                    kind=kind,
                    params={**params, "actor_name": actor.name},
                    target={"type": target_type, "id": str(target_id)},
                    created_at=timestamp,
                    read_at=timestamp if hour < LAST_READ_HOUR else None,
                )
            )

    async def insert_rows(self, session: AsyncSession) -> None:
        for table in metadata.sorted_tables:
            session.add_all(self.rows[table.name])
            await session.flush()
