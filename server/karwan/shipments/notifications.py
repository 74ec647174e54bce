from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.notifications.models import NotificationKind
from karwan.notifications.schemas import NotificationParams, NotificationTarget
from karwan.notifications.service import notify_users
from karwan.rules import Role, Status
from karwan.shipments.locking import LockedShipment


def get_kinds_by_branch(
    actor: Actor, shipment: LockedShipment, status: Status
) -> dict[UUID, NotificationKind]:
    """Return the kind of notification for each branch that gets one."""
    kinds = {}
    if actor.role is Role.DRIVER:
        kinds[actor.get_branch_id()] = NotificationKind.DRIVER_UPDATE
    match status:
        case Status.IN_TRANSIT:
            kinds[shipment.dest_branch_id] = NotificationKind.SHIPMENTS_DISPATCHED
        case Status.DELIVERED:
            kinds[shipment.origin_branch_id] = NotificationKind.SHIPMENTS_DELIVERED
        case Status.RETURNED:
            kinds[shipment.origin_branch_id] = NotificationKind.SHIPMENTS_RETURNED
    return kinds


async def notify_status_change(
    session: AsyncSession, actor: Actor, shipments: Sequence[LockedShipment], status: Status
) -> None:
    """Send each concerned branch one notification for the whole action."""
    groups: defaultdict[tuple[UUID, NotificationKind], list[LockedShipment]] = defaultdict(list)
    for shipment in shipments:
        for branch_id, kind in get_kinds_by_branch(actor, shipment, status).items():
            groups[branch_id, kind].append(shipment)
    for (branch_id, kind), group in groups.items():
        params = NotificationParams(count=len(group), status=status, branch_id=actor.branch_id)
        target = NotificationTarget(type="shipments")
        if len(group) == 1:
            params.code = group[0].code
            target = NotificationTarget(type="shipment", id=group[0].id)
        await notify_users(
            session, actor, branch_id=branch_id, kind=kind, params=params, target=target
        )
