from typing import Annotated
from uuid import UUID

from karwan.auth.actor import Actor
from karwan.auth.dependencies import Operator, require_permission
from karwan.database import Session
from karwan.dates import FilterRange
from karwan.idempotency.service import IDEMPOTENT
from karwan.pagination import Page, PageQuery
from karwan.payments import service
from karwan.payments.models import PaymentKind, PaymentMethod
from karwan.payments.schemas import (
    PaymentCreate,
    PaymentListItem,
    PaymentResponse,
    PaymentSubtotals,
    PaymentVoid,
)
from karwan.routing import create_router
from karwan.rules import Permission

router = create_router("payments")


@router.post("/payments", status_code=201, dependencies=[IDEMPOTENT])
async def record_payment(
    session: Session,
    actor: Annotated[Actor, require_permission(Permission.COLLECT_PAYMENTS)],
    body: PaymentCreate,
) -> PaymentResponse:
    """Credit the collector's branch. Repeating a payment's `id` returns the stored payment."""
    return await service.record_payment(session, actor, body)


@router.get("/payments")
async def list_payments(
    session: Session,
    actor: Operator,
    page: PageQuery,
    date_range: FilterRange,
    kind: PaymentKind | None = None,
    method: PaymentMethod | None = None,
) -> Page[PaymentListItem]:
    """The payments that the user's branch collected, voided ones included."""
    return await service.list_payments(
        session, actor.get_branch_id(), page, date_range=date_range, kind=kind, method=method
    )


@router.get("/payments/subtotals")
async def sum_payments(
    session: Session,
    actor: Operator,
    date_range: FilterRange,
    kind: PaymentKind | None = None,
    method: PaymentMethod | None = None,
) -> PaymentSubtotals:
    """The sum of every page of `GET /payments`, by `kind`, `method` and `state`."""
    return await service.sum_payments(
        session, actor.get_branch_id(), date_range=date_range, kind=kind, method=method
    )


@router.post("/payments/{payment_id}/void", dependencies=[IDEMPOTENT])
async def void_payment(
    session: Session,
    actor: Annotated[Actor, require_permission(Permission.VOID_PAYMENTS)],
    payment_id: UUID,
    body: PaymentVoid,
) -> PaymentResponse:
    return await service.void_payment(session, actor, payment_id, body.reason)
