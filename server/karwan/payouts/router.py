from typing import Annotated
from uuid import UUID

from karwan.auth.actor import Actor
from karwan.auth.dependencies import BranchScope, require_permission
from karwan.database import Session
from karwan.idempotency.service import IDEMPOTENT
from karwan.pagination import Page, PageQuery
from karwan.payouts import service
from karwan.payouts.models import PayoutState
from karwan.payouts.schemas import PayoutCreate, PayoutResponse, PayoutStateChange
from karwan.routing import create_router
from karwan.rules import Permission

router = create_router("payouts")


@router.get(
    "/payouts", dependencies=[require_permission(Permission.VIEW_WALLET, Permission.DECIDE_PAYOUTS)]
)
async def list_payouts(
    session: Session, branch_id: BranchScope, page: PageQuery, state: PayoutState | None = None
) -> Page[PayoutResponse]:
    return await service.list_payouts(session, branch_id, state, page)


@router.post("/payouts", status_code=201, dependencies=[IDEMPOTENT])
async def request_payout(
    session: Session,
    actor: Annotated[Actor, require_permission(Permission.REQUEST_PAYOUTS)],
    body: PayoutCreate,
) -> PayoutResponse:
    return await service.request_payout(session, actor, body)


@router.post("/payouts/{payout_id}/state", dependencies=[IDEMPOTENT])
async def change_payout_state(
    session: Session,
    actor: Annotated[Actor, require_permission(Permission.DECIDE_PAYOUTS)],
    payout_id: UUID,
    body: PayoutStateChange,
) -> PayoutResponse:
    """Approval debits the wallet; `paid` only records that the money was transferred."""
    return await service.change_payout_state(session, actor, payout_id, body)
