from datetime import datetime
from uuid import UUID

from karwan.schemas import ResponseSchema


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
