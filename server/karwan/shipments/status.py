"""The actions that change a shipment's status."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.errors import ErrorCode, FieldCode, FieldError, ForbiddenError, RuleError
from karwan.rules import Role, Side, Status
from karwan.shipments.amounts import load_amounts_due
from karwan.shipments.locking import LockedShipment, lock_shipment, lock_shipments
from karwan.shipments.models import EventKind
from karwan.shipments.notifications import notify_status_change
from karwan.shipments.refusals import (
    build_refusal_error,
    find_transition_refusal,
    partition_shipments,
    require_side,
    require_transition,
)
from karwan.shipments.schemas import (
    BulkResult,
    BulkStatusRequest,
    PickupRequest,
    ReassignRequest,
    StatusRequest,
    TransitionRequest,
)
from karwan.shipments.transitions import Transition, apply_transition
from karwan.shipments.writes import update_shipments
from karwan.users.models import User

DRIVER_STATUSES = (Status.OUT_FOR_DELIVERY, Status.DELIVERED, Status.RETURNED)
STATUSES_WITH_NOTE = (Status.CANCELLED, Status.RETURNED)


async def require_assignee(session: AsyncSession, actor: Actor, assignee_id: UUID | None) -> UUID:
    if assignee_id is None:
        fields = {"assigneeId": FieldError(FieldCode.REQUIRED)}
        raise RuleError(ErrorCode.ASSIGNEE_REQUIRED, "assigneeId is required", fields=fields)
    # The share lock makes a concurrent deactivation wait, and then see this assignment.
    is_assignable = await session.scalar(
        select(User.active)
        .where(User.id == assignee_id, User.branch_id == actor.get_branch_id())
        .with_for_update(read=True)
    )
    if not is_assignable:
        message = f"assigneeId {assignee_id} is not an active user of this branch"
        raise RuleError(ErrorCode.INVALID_ASSIGNEE, message)
    return assignee_id


async def build_transition(
    session: AsyncSession, actor: Actor, request: TransitionRequest
) -> Transition:
    if request.to in STATUSES_WITH_NOTE and not request.note:
        fields = {"note": FieldError(FieldCode.REQUIRED)}
        raise RuleError(ErrorCode.NOTE_REQUIRED, f"{request.to} requires a note", fields=fields)
    assignee_id = None
    if request.to is Status.ASSIGNED:
        assignee_id = await require_assignee(session, actor, request.assignee_id)
    return Transition(request.to, request.at, note=request.note or None, assignee_id=assignee_id)


async def find_unpaid_ids(session: AsyncSession, shipments: Sequence[LockedShipment]) -> set[UUID]:
    amounts_due = await load_amounts_due(session, shipments)
    return {shipment_id for shipment_id, due in amounts_due.items() if due.receiver > 0}


async def require_paid(session: AsyncSession, shipment: LockedShipment) -> None:
    if await find_unpaid_ids(session, [shipment]):
        raise build_refusal_error(shipment, ErrorCode.PAYMENT_DUE)


async def change_status(
    session: AsyncSession, actor: Actor, shipment_id: UUID, request: StatusRequest
) -> None:
    if actor.role is Role.DRIVER and request.to not in DRIVER_STATUSES:
        raise ForbiddenError(f"a driver cannot set {request.to}")
    shipment = await lock_shipment(session, actor, shipment_id, version=request.version)
    require_transition(actor, shipment, request.to)
    transition = await build_transition(session, actor, request)
    if request.to is Status.DELIVERED:
        await require_paid(session, shipment)
    await apply_transition(session, actor, [shipment], transition)
    await notify_status_change(session, actor, [shipment], request.to)


async def change_statuses(
    session: AsyncSession, actor: Actor, request: BulkStatusRequest
) -> BulkResult:
    versions = {item.id: item.version for item in request.items}
    shipments = await lock_shipments(session, actor, versions)
    transition = await build_transition(session, actor, request)
    unpaid_ids: set[UUID] = set()
    if request.to is Status.DELIVERED:
        unpaid_ids = await find_unpaid_ids(session, list(shipments.values()))

    def find_refusal(shipment: LockedShipment) -> ErrorCode | None:
        if shipment.version != versions[shipment.id]:
            return ErrorCode.VERSION_CONFLICT
        if reason := find_transition_refusal(actor, shipment, request.to):
            return reason
        return ErrorCode.PAYMENT_DUE if shipment.id in unpaid_ids else None

    accepted, skipped = partition_shipments(versions, shipments, find_refusal)
    changed = await apply_transition(session, actor, accepted, transition)
    await notify_status_change(session, actor, accepted, request.to)
    return BulkResult(changed=changed, skipped=skipped)


async def reassign_shipment(
    session: AsyncSession, actor: Actor, shipment_id: UUID, request: ReassignRequest
) -> None:
    shipment = await lock_shipment(session, actor, shipment_id, version=request.version)
    if shipment.status is not Status.ASSIGNED:
        raise build_refusal_error(shipment, ErrorCode.INVALID_TRANSITION)
    require_side(actor, shipment, Side.DESTINATION)
    assignee_id = await require_assignee(session, actor, request.assignee_id)
    for transition in (
        Transition(Status.ARRIVED, request.at),
        Transition(Status.ASSIGNED, request.at, assignee_id=assignee_id),
    ):
        await apply_transition(session, actor, [shipment], transition)


async def record_pickup(
    session: AsyncSession, actor: Actor, shipment_id: UUID, request: PickupRequest
) -> None:
    shipment = await lock_shipment(session, actor, shipment_id, version=request.version)
    require_transition(actor, shipment, Status.ASSIGNED)
    await require_paid(session, shipment)
    for to in (Status.ASSIGNED, Status.OUT_FOR_DELIVERY, Status.DELIVERED):
        transition = Transition(
            to, request.at, note=request.recipient_name, assignee_id=actor.id, kind=EventKind.PICKUP
        )
        await apply_transition(session, actor, [shipment], transition)
    await update_shipments(
        session,
        [shipment],
        recipient_name=request.recipient_name,
        assignee_id=None,
        assigned_at=None,
    )
    await notify_status_change(session, actor, [shipment], Status.DELIVERED)
