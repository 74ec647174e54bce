from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from karwan.errors import ErrorCode
from karwan.payments.schemas import PaymentAmount, PaymentResponse
from karwan.rules import LIMITS, ReturnState, Status
from karwan.schemas import (
    TRIMMED,
    WITHOUT_NUL,
    Amount,
    Name,
    Note,
    Phone,
    QueuedRequest,
    RequestSchema,
    RequiredNote,
    ResponseSchema,
    limit_length,
)
from karwan.shipments.models import EventKind, Payer
from karwan.text import TEMP_CODE_PATTERN

Version = Annotated[int, Field(strict=True, ge=0)]


class Direction(StrEnum):
    INCOMING = auto()
    OUTGOING = auto()


class ShipmentForm(QueuedRequest):
    dest_branch_id: UUID
    sender_name: Name
    sender_phone: Phone
    sender_city: Name
    receiver_name: Name
    receiver_phone: Phone
    receiver_city: Name
    description: Annotated[str, limit_length(0, LIMITS.description_length), WITHOUT_NUL, TRIMMED]
    pieces: Annotated[int, Field(strict=True, ge=1, le=LIMITS.pieces)]
    weight_kg: Annotated[float, Field(strict=True, gt=0, le=LIMITS.weight_kg, allow_inf_nan=False)]
    item_value: Amount
    shipping_charge: Amount
    payer: Payer
    notes: Note = ""


class ShipmentCreate(ShipmentForm):
    id: UUID
    temp_code: Annotated[str, Field(pattern=TEMP_CODE_PATTERN)] | None = None
    tracking_token: UUID | None = None


class ShipmentUpdate(ShipmentForm):
    version: Version


class TransitionRequest(QueuedRequest):
    to: Status
    note: Note | None = None
    assignee_id: UUID | None = None


class StatusRequest(TransitionRequest):
    version: Version


class BulkItem(RequestSchema):
    id: UUID
    version: Version


class BulkStatusRequest(TransitionRequest):
    items: Annotated[list[BulkItem], Field(min_length=1, max_length=LIMITS.bulk_size)]


class ReassignRequest(QueuedRequest):
    version: Version
    assignee_id: UUID


class PickupRequest(QueuedRequest):
    version: Version
    recipient_name: Name


class NoteRequest(QueuedRequest):
    note: RequiredNote


class ReturnStateRequest(QueuedRequest):
    to: ReturnState


class StatusEventResponse(ResponseSchema):
    id: str = Field(description="The position in the shipment's timeline, from 1.")
    kind: EventKind
    from_status: Status | None = Field(serialization_alias="from")
    to_status: Status | None = Field(serialization_alias="to")
    by_user_id: UUID
    by_user_name: str
    assignee_id: UUID | None
    assignee_name: str | None
    note: str | None
    return_state: ReturnState | None
    at: datetime


class ReturnRecordResponse(ResponseSchema):
    id: UUID
    shipment_id: UUID
    reason: str
    state: ReturnState
    at: datetime


class ShipmentColumns(ResponseSchema):
    id: UUID
    code: str
    origin_branch_id: UUID
    dest_branch_id: UUID
    sender_name: str
    sender_phone: str
    sender_city: str
    receiver_name: str
    receiver_phone: str
    receiver_city: str
    description: str
    pieces: int
    weight_kg: float
    item_value: int
    shipping_charge: int
    payer: Payer
    status: Status
    status_at: datetime
    batch_id: UUID | None
    is_missing: bool
    assignee_id: UUID | None
    cancel_note: str | None
    created_by: UUID
    created_at: datetime
    updated_at: datetime
    version: int


class ShipmentListItem(ShipmentColumns):
    """What a list row shows. `GET /shipments/{id}` returns the whole record."""

    payments: list[PaymentAmount]


class ShipmentResponse(ShipmentColumns):
    temp_code: str | None
    tracking_token: UUID
    notes: str
    assignee_name: str | None
    assigned_at: datetime | None
    recipient_name: str | None
    created_by_name: str
    payments: list[PaymentResponse]
    return_record: ReturnRecordResponse | None


class ShipmentDetailResponse(ShipmentResponse):
    events: list[StatusEventResponse]


class ChangedShipment(ResponseSchema):
    id: UUID
    previous_version: int
    version: int


class SkippedShipment(ResponseSchema):
    id: UUID
    code: str | None
    reason: ErrorCode


class BulkResult(ResponseSchema):
    changed: list[ChangedShipment]
    skipped: list[SkippedShipment]


class ShipmentCount(ResponseSchema):
    count: int
