from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from karwan.notifications.models import NotificationKind, Platform
from karwan.payouts.models import PayoutState
from karwan.rules import Status
from karwan.schemas import WITHOUT_NUL, QueuedRequest, RequestSchema, ResponseSchema, limit_length

DEVICE_TOKEN_MAX_LENGTH = 512


class ReadRequest(QueuedRequest):
    ids: list[UUID]


class DeviceRequest(RequestSchema):
    token: Annotated[str, limit_length(1, DEVICE_TOKEN_MAX_LENGTH), WITHOUT_NUL]
    platform: Platform


class NotificationParams(ResponseSchema):
    count: int | None = None
    code: str | None = None
    status: Status | None = None
    amount: int | None = None
    state: PayoutState | None = None
    branch_id: UUID | None = None
    actor_name: str | None = None


class NotificationTarget(ResponseSchema):
    type: Literal["shipment", "batch", "payout", "shipments"]
    id: UUID | None = None


class NotificationResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    kind: NotificationKind
    params: NotificationParams
    target: NotificationTarget
    created_at: datetime
    read_at: datetime | None
