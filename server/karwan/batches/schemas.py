from datetime import datetime
from uuid import UUID

from karwan.batches.models import BatchState
from karwan.schemas import ResponseSchema


class BatchResponse(ResponseSchema):
    id: UUID
    code: str
    origin_branch_id: UUID
    dest_branch_id: UUID
    shipment_ids: list[UUID]
    state: BatchState
    vehicle_plate: str | None
    driver_phone: str | None
    created_at: datetime
    dispatched_at: datetime | None
    received_at: datetime | None
