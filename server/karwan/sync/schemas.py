from datetime import datetime
from uuid import UUID

from pydantic import Field

from karwan.batches.schemas import BatchResponse
from karwan.branches.schemas import BranchResponse
from karwan.dates import get_now
from karwan.expenses.schemas import ExpenseResponse
from karwan.handovers.schemas import HandoverResponse
from karwan.notifications.schemas import NotificationResponse
from karwan.schemas import ResponseSchema
from karwan.shipments.schemas import ShipmentDetailResponse
from karwan.users.schemas import UserResponse


class RemovedIds(ResponseSchema):
    shipments: list[UUID] = Field(default_factory=list)
    batches: list[UUID] = Field(default_factory=list)
    expenses: list[UUID] = Field(default_factory=list)


class SyncPage(ResponseSchema):
    cursor: str
    has_more: bool
    reset: bool = Field(default=False, description="The client must replace its cache.")
    server_time: datetime = Field(default_factory=get_now)
    shipments: list[ShipmentDetailResponse] = Field(default_factory=list)
    batches: list[BatchResponse] = Field(default_factory=list)
    expenses: list[ExpenseResponse] = Field(default_factory=list)
    handovers: list[HandoverResponse] = Field(default_factory=list)
    users: list[UserResponse] = Field(default_factory=list)
    branches: list[BranchResponse] = Field(default_factory=list)
    notifications: list[NotificationResponse] = Field(default_factory=list)
    removed: RemovedIds = Field(default_factory=RemovedIds)
