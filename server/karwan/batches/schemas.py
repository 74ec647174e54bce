from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from karwan.batches.models import BatchState
from karwan.rules import LIMITS
from karwan.schemas import TRIMMED, WITHOUT_NUL, Phone, QueuedRequest, ResponseSchema, limit_length
from karwan.shipments.schemas import BulkResult

VehiclePlate = Annotated[str, limit_length(0, LIMITS.name_length), WITHOUT_NUL, TRIMMED]


class BatchUpdate(QueuedRequest):
    vehicle_plate: VehiclePlate | None = None
    driver_phone: Phone | None = None


class BatchCreate(BatchUpdate):
    id: UUID
    dest_branch_id: UUID


class BatchShipmentsRequest(QueuedRequest):
    shipment_ids: Annotated[list[UUID], Field(min_length=1)]


class BatchReceiveRequest(QueuedRequest):
    shipment_ids: list[UUID] | None = Field(
        default=None, description="The shipments that arrived; null means all of them."
    )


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


class BatchResult(BulkResult):
    """A shipment that is already in the requested state is neither changed nor skipped."""

    batch: BatchResponse
