from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.notifications.models import Device, Notification, NotificationKind
from karwan.notifications.schemas import (
    DeviceRequest,
    NotificationParams,
    NotificationTarget,
    ReadRequest,
)
from karwan.rules import Role
from karwan.statements import match_ids
from karwan.sync.changes import record_change
from karwan.sync.models import Entity
from karwan.users.models import User

NOTIFIED_ROLES = (Role.MANAGER, Role.SUPERVISOR, Role.ADMIN)


async def notify_users(
    session: AsyncSession,
    actor: Actor,
    *,
    branch_id: UUID | None,
    kind: NotificationKind,
    params: NotificationParams,
    target: NotificationTarget,
    roles: Collection[Role] = NOTIFIED_ROLES,
) -> None:
    """Notify the active `roles` of `branch_id` (None: administrators), except the actor.

    `params.actor_name` is set to the actor's name.
    """
    params = params.model_copy(update={"actor_name": actor.name})
    rows = select(
        func.gen_random_uuid(),
        User.id,
        literal(kind.value),
        literal(params.model_dump(mode="json", by_alias=False, exclude_none=True), JSONB),
        literal(target.model_dump(mode="json", by_alias=False), JSONB),
    ).where(User.branch_id == branch_id, User.role.in_(roles), User.active, User.id != actor.id)
    notification_ids = await session.scalars(
        insert(Notification)
        .from_select(["id", "user_id", "kind", "params", "target"], rows)
        .returning(Notification.id)
    )
    for notification_id in notification_ids:
        record_change(session, Entity.NOTIFICATION, notification_id, [branch_id])


async def mark_read(session: AsyncSession, actor: Actor, request: ReadRequest) -> None:
    """Ids that are unknown, already read or another user's are ignored."""
    notification_ids = await session.scalars(
        update(Notification)
        .where(
            match_ids(Notification.id, request.ids),
            Notification.user_id == actor.id,
            Notification.read_at.is_(None),
        )
        .values(read_at=request.at)
        .returning(Notification.id)
    )
    for notification_id in notification_ids:
        record_change(session, Entity.NOTIFICATION, notification_id, [actor.branch_id])


async def register_device(session: AsyncSession, actor: Actor, request: DeviceRequest) -> None:
    values = {"user_id": actor.id, "platform": request.platform, "updated_at": func.now()}
    await session.execute(
        insert(Device)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )
