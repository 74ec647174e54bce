from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from karwan.schemas import Amount, Note, QueuedRequest, ResponseSchema

MAX_PAYMENT_COUNT = 5000


class HandoverCreate(QueuedRequest):
    id: UUID
    driver_id: UUID
    payment_ids: Annotated[set[UUID], Field(min_length=1, max_length=MAX_PAYMENT_COUNT)]
    counted: Amount
    note: Note = ""


class HandoverResponse(ResponseSchema):
    id: UUID
    branch_id: UUID
    driver_id: UUID
    driver_name: str
    expected: int
    counted: int
    difference: int
    note: str
    payment_count: int
    received_by_name: str
    at: datetime
