"""Shipments in their response shape, each with its nested records in a single row."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.json_rows import select_json_array, select_json_rows, select_response_fields
from karwan.payments.models import Payment
from karwan.payments.queries import PAYMENT_ROWS
from karwan.payments.schemas import PaymentAmount
from karwan.rules import Role
from karwan.shipments.models import ReturnRecord, Shipment, StatusEvent
from karwan.shipments.schemas import ShipmentDetailResponse, ShipmentListItem
from karwan.users.queries import select_user_name

PAYMENTS = (
    PAYMENT_ROWS.where(Payment.shipment_id == Shipment.id)
    .order_by(Payment.at, Payment.id)
    .correlate(Shipment)
)
RETURN_RECORD = (
    select(*ReturnRecord.__table__.columns)
    .where(ReturnRecord.shipment_id == Shipment.id)
    .correlate(Shipment)
)
EVENTS = (
    select(
        cast(func.row_number().over(order_by=StatusEvent.id), Text).label("id"),
        *(column for column in StatusEvent.__table__.columns if column.name != "id"),
        select_user_name(StatusEvent.by_user_id).label("by_user_name"),
        select_user_name(StatusEvent.assignee_id).label("assignee_name"),
    )
    .where(StatusEvent.shipment_id == Shipment.id)
    .order_by(StatusEvent.__table__.c.id)
    .correlate(Shipment)
)

# Rows with the fields of ShipmentResponse.
SHIPMENT_ROWS = select(
    *Shipment.__table__.columns,
    select_user_name(Shipment.assignee_id).label("assignee_name"),
    select_user_name(Shipment.created_by).label("created_by_name"),
    select_json_array(PAYMENTS).label("payments"),
    select_json_rows(RETURN_RECORD).scalar_subquery().label("return_record"),
)
# Rows with the fields of ShipmentDetailResponse.
SHIPMENT_DETAIL_ROWS = SHIPMENT_ROWS.add_columns(select_json_array(EVENTS).label("events"))
# The enclosing shipment as a list item.
SHIPMENT_DOCUMENT = (
    select_response_fields(
        SHIPMENT_ROWS,
        ShipmentListItem,
        payments=select_json_array(select_response_fields(PAYMENTS, PaymentAmount)),
    )
    .correlate(Shipment)
    .lateral()
)
SHIPMENT_DETAIL_BY_ID = SHIPMENT_DETAIL_ROWS.where(Shipment.id == bindparam("shipment_id"))


def match_branch(branch_id: UUID) -> ColumnElement[bool]:
    return or_(Shipment.origin_branch_id == branch_id, Shipment.dest_branch_id == branch_id)


def match_visible(actor: Actor) -> ColumnElement[bool]:
    """A driver reaches only their assignments; other staff reach both sides of their branch."""
    if actor.role is Role.DRIVER:
        return Shipment.assignee_id == actor.id
    return match_branch(actor.get_branch_id())


async def load_shipment_detail(session: AsyncSession, shipment_id: UUID) -> ShipmentDetailResponse:
    """Load a shipment that the caller has already authorized."""
    result = await session.execute(SHIPMENT_DETAIL_BY_ID, {"shipment_id": shipment_id})
    return ShipmentDetailResponse.model_validate(result.one())
