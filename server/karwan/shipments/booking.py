"""Creating and editing shipments."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.branches.models import Branch
from karwan.branches.service import require_destination
from karwan.errors import ErrorCode, RuleError
from karwan.payments.models import Payment, PaymentState
from karwan.rules import EDITABLE_STATUSES, Side, Status
from karwan.shipments.locking import LockedShipment, lock_shipment
from karwan.shipments.models import EventKind, Shipment, StatusEvent
from karwan.shipments.refusals import build_refusal_error, require_side
from karwan.shipments.schemas import ShipmentCreate, ShipmentForm, ShipmentUpdate
from karwan.shipments.search_key import build_shipment_search_key
from karwan.shipments.transitions import record_batch_removals
from karwan.shipments.writes import append_events, update_shipments
from karwan.sync.changes import record_change
from karwan.sync.models import Entity
from karwan.text import format_shipment_code

FORM_FIELDS = set(ShipmentForm.model_fields) - {"at"}

ALLOCATE_SHIPMENT_NUMBER = (
    update(Branch)
    .where(Branch.id == bindparam("branch_id"))
    .values(last_shipment_number=Branch.last_shipment_number + 1)
    .returning(Branch.code, Branch.last_shipment_number)
)
INSERT_SHIPMENT = insert(Shipment).on_conflict_do_nothing().returning(Shipment.id)
INSERT_EVENT = insert(StatusEvent)


def build_form_values(form: ShipmentForm, code: str, temp_code: str | None) -> dict[str, Any]:
    search_key = build_shipment_search_key(
        codes=[code, temp_code],
        names=[form.sender_name, form.receiver_name],
        phones=[form.sender_phone, form.receiver_phone],
    )
    return {**form.model_dump(include=FORM_FIELDS), "search_key": search_key}


async def create_shipment(session: AsyncSession, actor: Actor, request: ShipmentCreate) -> None:
    branch_id = actor.get_branch_id()
    await require_destination(session, request.dest_branch_id)
    connection = await session.connection()
    counter = await connection.execute(ALLOCATE_SHIPMENT_NUMBER, {"branch_id": branch_id})
    code = format_shipment_code(*counter.one())
    shipment = {
        **build_form_values(request, code, request.temp_code),
        "id": request.id,
        "code": code,
        "temp_code": request.temp_code,
        "tracking_token": request.tracking_token or uuid4(),
        "origin_branch_id": branch_id,
        "status_at": request.at,
        "created_by": actor.id,
        "created_at": request.at,
    }
    if await connection.scalar(INSERT_SHIPMENT, shipment) is None:
        raise RuleError(ErrorCode.DUPLICATE_ID, "id, tempCode or trackingToken is already in use")
    booking_event = {
        "shipment_id": request.id,
        "kind": EventKind.STATUS,
        "to_status": Status.PENDING,
        "by_user_id": actor.id,
        "at": request.at,
    }
    await connection.execute(INSERT_EVENT, booking_event)
    record_change(session, Entity.SHIPMENT, request.id, [branch_id, request.dest_branch_id])


async def check_charges(
    session: AsyncSession, shipment: LockedShipment, request: ShipmentUpdate
) -> None:
    stored_charges = (shipment.item_value, shipment.shipping_charge, shipment.payer)
    if (request.item_value, request.shipping_charge, request.payer) == stored_charges:
        return
    has_payment = exists().where(
        Payment.shipment_id == shipment.id, Payment.state == PaymentState.RECORDED
    )
    if await session.scalar(select(has_payment)):
        message = "itemValue, shippingCharge and payer are locked while a payment is recorded"
        raise RuleError(ErrorCode.CHARGES_LOCKED, message)


async def check_redirect(session: AsyncSession, shipment: LockedShipment) -> None:
    """After a redirect, the former destination could neither see nor void its payment."""
    has_payment_at_destination = exists().where(
        Payment.shipment_id == shipment.id,
        Payment.branch_id != shipment.origin_branch_id,
        Payment.state == PaymentState.RECORDED,
    )
    if await session.scalar(select(has_payment_at_destination)):
        message = "destBranchId is locked while a payment is recorded at the destination"
        raise RuleError(ErrorCode.CHARGES_LOCKED, message)


async def edit_shipment(
    session: AsyncSession, actor: Actor, shipment_id: UUID, request: ShipmentUpdate
) -> None:
    shipment = await lock_shipment(session, actor, shipment_id, version=request.version)
    if shipment.status not in EDITABLE_STATUSES:
        raise build_refusal_error(shipment, ErrorCode.NOT_EDITABLE)
    require_side(actor, shipment, Side.ORIGIN)
    await check_charges(session, shipment, request)

    values = build_form_values(request, shipment.code, shipment.temp_code)
    if request.dest_branch_id != shipment.dest_branch_id:
        await require_destination(session, request.dest_branch_id)
        await check_redirect(session, shipment)
        values["batch_id"] = None
        record_batch_removals(session, [shipment])
        record_change(session, Entity.SHIPMENT, shipment.id, [request.dest_branch_id])
    await append_events(session, actor, [shipment], kind=EventKind.EDIT, at=request.at)
    await update_shipments(session, [shipment], version=Shipment.version + 1, **values)
