from datetime import datetime
from uuid import UUID

from karwan.payments.models import PaymentKind, PaymentMethod, PaymentState
from karwan.schemas import ResponseSchema


class PaymentResponse(ResponseSchema):
    id: UUID
    shipment_id: UUID
    branch_id: UUID
    kind: PaymentKind
    amount: int
    method: PaymentMethod
    reference: str | None
    collected_by: UUID
    collected_by_name: str
    is_driver_cash: bool
    handover_id: UUID | None
    at: datetime
    state: PaymentState
    void_reason: str | None
