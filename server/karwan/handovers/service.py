from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.errors import ErrorCode, InvalidFieldError, RuleError
from karwan.handovers.models import Handover
from karwan.handovers.queries import HANDOVER_ROWS
from karwan.handovers.schemas import HandoverCreate, HandoverResponse
from karwan.pagination import Page, PageRequest, fetch_page
from karwan.payments.models import Payment, PaymentState
from karwan.shipments.locking import LockedShipment, lock_shipments
from karwan.shipments.writes import update_shipments
from karwan.statements import insert_record, match_ids
from karwan.sync.changes import record_change
from karwan.sync.models import Entity


async def lock_driver_cash(
    session: AsyncSession, actor: Actor, request: HandoverCreate
) -> tuple[Sequence[LockedShipment], Sequence[Payment]]:
    """Lock the listed payments through their shipments, as collecting and voiding do."""
    is_listed_cash = (
        match_ids(Payment.id, request.payment_ids),
        Payment.branch_id == actor.get_branch_id(),
        Payment.collected_by == request.driver_id,
        Payment.is_driver_cash,
    )
    shipment_ids = (await session.scalars(select(Payment.shipment_id).where(*is_listed_cash))).all()
    if len(shipment_ids) != len(request.payment_ids):
        message = f"paymentIds must all be cash that driver {request.driver_id} collected"
        raise InvalidFieldError("paymentIds", message)
    shipments = await lock_shipments(session, actor, shipment_ids)
    payments = await session.scalars(select(Payment).where(*is_listed_cash))
    return list(shipments.values()), payments.all()


async def record_handover(
    session: AsyncSession, actor: Actor, request: HandoverCreate
) -> HandoverResponse:
    shipments, listed_payments = await lock_driver_cash(session, actor, request)
    for payment in listed_payments:
        if payment.handover_id:
            message = f"payment {payment.id} is in handover {payment.handover_id}"
            raise RuleError(ErrorCode.PAYMENT_ALREADY_HANDED_OVER, message)
    # A payment voided while the handover was queued is no longer expected; the count still stands.
    payments = [payment for payment in listed_payments if payment.state is PaymentState.RECORDED]
    await insert_record(
        session,
        Handover,
        **request.model_dump(exclude={"payment_ids"}),
        branch_id=actor.branch_id,
        expected=sum(payment.amount for payment in payments),
        payment_count=len(payments),
        received_by=actor.id,
    )
    await session.execute(
        update(Payment)
        .where(match_ids(Payment.id, (payment.id for payment in payments)))
        .values(handover_id=request.id),
        execution_options={"synchronize_session": False},
    )
    await update_shipments(session, shipments)
    record_change(session, Entity.HANDOVER, request.id, [actor.branch_id])
    result = await session.execute(HANDOVER_ROWS.where(Handover.id == request.id))
    return HandoverResponse.model_validate(result.one())


async def list_handovers(
    session: AsyncSession, branch_id: UUID, driver_id: UUID | None, page: PageRequest
) -> Page[HandoverResponse]:
    statement = HANDOVER_ROWS.where(Handover.branch_id == branch_id)
    if driver_id:
        statement = statement.where(Handover.driver_id == driver_id)
    return await fetch_page(
        session,
        statement,
        page,
        schema=HandoverResponse,
        time_column=Handover.at,
        id_column=Handover.id,
    )
