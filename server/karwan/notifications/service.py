from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.notifications.models import Notification, NotificationKind
from karwan.notifications.schemas import NotificationParams, NotificationTarget
from karwan.rules import Role
from karwan.sync.changes import record_change
from karwan.sync.models import Entity
from karwan.users.models import User

NOTIFIED_ROLES = (Role.MANAGER, Role.SUPERVISOR, Role.ADMIN)


async def notify(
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
