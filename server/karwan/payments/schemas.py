from datetime import datetime
from typing import Annotated
from uuid import UUID

from karwan.payments.models import PaymentKind, PaymentMethod, PaymentState
from karwan.rules import LIMITS
from karwan.schemas import (
    WITHOUT_NUL,
    PositiveAmount,
    QueuedRequest,
    RequestSchema,
    RequiredNote,
    ResponseSchema,
    limit_length,
    prepare_text,
)
from karwan.text import normalize_characters

Reference = Annotated[
    str,
    limit_length(0, LIMITS.reference_max_length),
    WITHOUT_NUL,
    prepare_text(normalize_characters),
]


class PaymentCreate(QueuedRequest):
    id: UUID
    shipment_id: UUID
    kind: PaymentKind
    amount: PositiveAmount
    method: PaymentMethod
    reference: Reference | None = None


class PaymentVoid(RequestSchema):
    reason: RequiredNote


class PaymentAmount(ResponseSchema):
    """The fields from which amounts due and refunds follow."""

    kind: PaymentKind
    amount: int
    state: PaymentState


class PaymentResponse(PaymentAmount):
    id: UUID
    shipment_id: UUID
    branch_id: UUID
    method: PaymentMethod
    reference: str | None
    collected_by: UUID
    collected_by_name: str
    is_driver_cash: bool
    handover_id: UUID | None
    at: datetime
    void_reason: str | None


class PaymentListItem(PaymentResponse):
    shipment_code: str


class PaymentSubtotal(ResponseSchema):
    kind: PaymentKind
    method: PaymentMethod
    state: PaymentState
    amount: int


class PaymentSubtotals(ResponseSchema):
    items: list[PaymentSubtotal]
