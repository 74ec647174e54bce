from datetime import datetime
from typing import Literal
from uuid import UUID

from karwan.payouts.models import PayoutState
from karwan.schemas import Note, PositiveAmount, RequestSchema, ResponseSchema


class PayoutCreate(RequestSchema):
    id: UUID
    amount: PositiveAmount
    note: Note = ""


class PayoutStateChange(RequestSchema):
    to: Literal[PayoutState.APPROVED, PayoutState.REJECTED, PayoutState.PAID]
    note: Note | None = None


class PayoutResponse(ResponseSchema):
    id: UUID
    branch_id: UUID
    amount: int
    note: str
    state: PayoutState
    requested_at: datetime
    requested_by_name: str
    decided_by: UUID | None
    decided_at: datetime | None
    decision_note: str | None
    paid_at: datetime | None
