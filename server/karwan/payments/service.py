from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.dates import DateRange, get_now
from karwan.errors import ErrorCode, FieldCode, FieldError, NotFoundError, RuleError
from karwan.pagination import Page, PageRequest, fetch_page
from karwan.payments.models import Payment, PaymentKind, PaymentMethod, PaymentState
from karwan.payments.queries import PAYMENT_ROWS
from karwan.payments.schemas import (
    PaymentCreate,
    PaymentListItem,
    PaymentResponse,
    PaymentSubtotal,
    PaymentSubtotals,
)
from karwan.rules import LIMITS, Role, Status
from karwan.shipments.amounts import AmountsDue, load_amounts_due
from karwan.shipments.locking import LockedShipment, lock_shipment
from karwan.shipments.models import Payer, Shipment
from karwan.shipments.writes import update_shipments
from karwan.wallet.models import EntryReason
from karwan.wallet.service import append_entry

UNPAYABLE_STATUSES = (Status.CANCELLED, Status.RETURNED)
INSERT_PAYMENT = insert(Payment).on_conflict_do_nothing().returning(*Payment.__table__.columns)
LIST_ROWS = PAYMENT_ROWS.add_columns(
    select(Shipment.code)
    .where(Shipment.id == Payment.shipment_id)
    .scalar_subquery()
    .label("shipment_code")
)


async def load_payment(session: AsyncSession, payment_id: UUID) -> PaymentResponse:
    result = await session.execute(PAYMENT_ROWS.where(Payment.id == payment_id))
    return PaymentResponse.model_validate(result.one())


def check_reference(request: PaymentCreate) -> None:
    min_length = LIMITS.reference_min_length
    if request.method is PaymentMethod.CASH or len(request.reference or "") >= min_length:
        return
    field_code = FieldCode.TOO_SHORT if request.reference else FieldCode.REQUIRED
    raise RuleError(
        ErrorCode.REFERENCE_REQUIRED,
        f"an online payment needs a reference of at least {min_length} characters",
        fields={"reference": FieldError(field_code, min_length)},
    )


def check_payable(request: PaymentCreate, shipment: LockedShipment, due: AmountsDue) -> None:
    if shipment.status in UNPAYABLE_STATUSES:
        raise RuleError(ErrorCode.SHIPMENT_CLOSED, f"{shipment.code} is {shipment.status}")
    limit = due.item if request.kind is PaymentKind.ITEM else due.shipping
    if request.amount > limit:
        raise RuleError(
            ErrorCode.PAYMENT_EXCEEDS_DUE,
            f"amount {request.amount} exceeds the {limit} due for {request.kind}",
            fields={"amount": FieldError(FieldCode.TOO_LARGE, limit)},
        )


async def load_repeated_payment(
    session: AsyncSession, actor: Actor, request: PaymentCreate
) -> PaymentResponse:
    payment = await load_payment(session, request.id)
    stored = (payment.shipment_id, payment.kind, payment.amount, payment.method)
    requested = (request.shipment_id, request.kind, request.amount, request.method)
    if payment.collected_by != actor.id or stored != requested:
        raise RuleError(ErrorCode.DUPLICATE_ID, f"id {request.id} belongs to another payment")
    return payment


async def record_payment(
    session: AsyncSession, actor: Actor, request: PaymentCreate
) -> PaymentResponse:
    check_reference(request)
    shipment = await lock_shipment(session, actor, request.shipment_id)
    due = (await load_amounts_due(session, [shipment]))[shipment.id]
    values = request.model_dump() | {
        "reference": request.reference or None,
        "branch_id": actor.get_branch_id(),
        "collected_by": actor.id,
        "is_driver_cash": actor.role is Role.DRIVER and request.method is PaymentMethod.CASH,
    }
    # The insert precedes the check, so that a retry is not refused as exceeding what is due.
    connection = await session.connection()
    row = (await connection.execute(INSERT_PAYMENT, values)).mappings().first()
    if row is None:
        return await load_repeated_payment(session, actor, request)
    check_payable(request, shipment, due)
    payment = PaymentResponse(**row, collected_by_name=actor.name)
    await update_shipments(session, [shipment])
    await append_entry(
        session,
        branch_id=payment.branch_id,
        amount=payment.amount,
        reason=EntryReason.COLLECTION,
        ref_id=payment.id,
        at=payment.at,
    )
    return payment


def check_voidable(payment: PaymentResponse, shipment: LockedShipment) -> None:
    if payment.state is PaymentState.VOIDED:
        raise RuleError(ErrorCode.PAYMENT_ALREADY_VOIDED, f"payment {payment.id} is voided")
    is_receiver_side = payment.kind is PaymentKind.ITEM or shipment.payer is Payer.RECEIVER
    if is_receiver_side and shipment.status is Status.DELIVERED:
        message = f"the delivery of {shipment.code} required payment {payment.id}"
        raise RuleError(ErrorCode.PAYMENT_NOT_VOIDABLE, message)


async def void_payment(
    session: AsyncSession, actor: Actor, payment_id: UUID, reason: str
) -> PaymentResponse:
    shipment_id = await session.scalar(
        select(Payment.shipment_id).where(
            Payment.id == payment_id, Payment.branch_id == actor.get_branch_id()
        )
    )
    if shipment_id is None:
        raise NotFoundError("payment")
    # The shipment's lock guards its payments, so the state is read after taking it.
    shipment = await lock_shipment(session, actor, shipment_id)
    payment = await load_payment(session, payment_id)
    check_voidable(payment, shipment)
    changes = {"state": PaymentState.VOIDED, "void_reason": reason}
    await session.execute(
        update(Payment)
        .where(Payment.id == payment_id)
        .values(**changes, voided_by=actor.id, voided_at=func.now())
    )
    await update_shipments(session, [shipment])
    await append_entry(
        session,
        branch_id=payment.branch_id,
        amount=-payment.amount,
        reason=EntryReason.ADJUSTMENT,
        ref_id=payment.id,
        at=get_now(),
    )
    return payment.model_copy(update=changes)


def build_filter_conditions(
    branch_id: UUID,
    date_range: DateRange | None,
    kind: PaymentKind | None,
    method: PaymentMethod | None,
) -> list[ColumnElement[bool]]:
    conditions = [Payment.branch_id == branch_id]
    if date_range:
        conditions.append(date_range.contains(Payment.at))
    if kind:
        conditions.append(Payment.kind == kind)
    if method:
        conditions.append(Payment.method == method)
    return conditions


async def list_payments(
    session: AsyncSession,
    branch_id: UUID,
    page: PageRequest,
    *,
    date_range: DateRange | None,
    kind: PaymentKind | None,
    method: PaymentMethod | None,
) -> Page[PaymentListItem]:
    return await fetch_page(
        session,
        LIST_ROWS.where(*build_filter_conditions(branch_id, date_range, kind, method)),
        page,
        schema=PaymentListItem,
        time_column=Payment.at,
        id_column=Payment.id,
    )


async def sum_payments(
    session: AsyncSession,
    branch_id: UUID,
    *,
    date_range: DateRange | None,
    kind: PaymentKind | None,
    method: PaymentMethod | None,
) -> PaymentSubtotals:
    group_columns = (Payment.kind, Payment.method, Payment.state)
    rows = await session.execute(
        select(*group_columns, func.sum(Payment.amount).label("amount"))
        .where(*build_filter_conditions(branch_id, date_range, kind, method))
        .group_by(*group_columns)
        .order_by(*group_columns)
    )
    return PaymentSubtotals(items=[PaymentSubtotal.model_validate(row) for row in rows])
