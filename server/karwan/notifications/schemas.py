from datetime import datetime
from typing import Literal
from uuid import UUID

from karwan.notifications.models import NotificationKind
from karwan.payouts.models import PayoutState
from karwan.rules import Status
from karwan.schemas import ResponseSchema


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
