from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.dates import get_now
from karwan.errors import ErrorCode, FieldCode, FieldError, NotFoundError, RuleError
from karwan.mail.service import MailTemplate, queue_mail
from karwan.notifications.models import NotificationKind
from karwan.notifications.schemas import NotificationParams, NotificationTarget
from karwan.notifications.service import notify_users
from karwan.pagination import Page, PageRequest, fetch_page
from karwan.payouts.models import Payout, PayoutState
from karwan.payouts.schemas import PayoutCreate, PayoutResponse, PayoutStateChange
from karwan.rules import Role
from karwan.statements import insert_record
from karwan.sync.changes import record_change
from karwan.sync.models import Entity
from karwan.users.queries import select_user_name
from karwan.wallet.models import EntryReason
from karwan.wallet.service import append_entry, lock_wallet

PREVIOUS_STATES = {
    PayoutState.APPROVED: PayoutState.REQUESTED,
    PayoutState.REJECTED: PayoutState.REQUESTED,
    PayoutState.PAID: PayoutState.APPROVED,
}
PAYOUT_ROWS = select(
    *Payout.__table__.columns, select_user_name(Payout.requested_by).label("requested_by_name")
)


async def load_payout(session: AsyncSession, payout_id: UUID) -> PayoutResponse:
    result = await session.execute(PAYOUT_ROWS.where(Payout.id == payout_id))
    return PayoutResponse.model_validate(result.one())


def check_balance(amount: int, limit: int) -> None:
    if amount > limit:
        raise RuleError(
            ErrorCode.INSUFFICIENT_BALANCE,
            f"amount {amount} exceeds the wallet's {limit}",
            fields={"amount": FieldError(FieldCode.TOO_LARGE, max(limit, 0))},
        )


async def publish_payout(
    session: AsyncSession, actor: Actor, payout: PayoutResponse, note: str | None
) -> None:
    """A request goes to the administrators, and every later state to the branch's managers."""
    is_request = payout.state is PayoutState.REQUESTED
    roles = [Role.ADMIN if is_request else Role.MANAGER]
    await notify_users(
        session,
        actor,
        branch_id=None if is_request else payout.branch_id,
        kind=NotificationKind.PAYOUT_REQUESTED if is_request else NotificationKind.PAYOUT_DECIDED,
        params=NotificationParams(
            amount=payout.amount, state=payout.state, branch_id=payout.branch_id
        ),
        target=NotificationTarget(type="payout", id=payout.id),
        roles=roles,
    )
    await queue_mail(
        session,
        template=MailTemplate.PAYOUT_REQUESTED if is_request else MailTemplate.PAYOUT_DECIDED,
        branch_id=payout.branch_id,
        roles=roles,
        context={
            "amount": payout.amount,
            "state": payout.state,
            "note": note,
            "actor_name": actor.name,
        },
    )
    record_change(session, Entity.PAYOUT, payout.id, [payout.branch_id, None])


async def request_payout(
    session: AsyncSession, actor: Actor, request: PayoutCreate
) -> PayoutResponse:
    branch_id = actor.get_branch_id()
    wallet = await lock_wallet(session, branch_id)
    await insert_record(
        session, Payout, **request.model_dump(), branch_id=branch_id, requested_by=actor.id
    )
    check_balance(request.amount, wallet.available)
    payout = await load_payout(session, request.id)
    await publish_payout(session, actor, payout, payout.note)
    return payout


async def debit_wallet(session: AsyncSession, payout: Payout) -> None:
    # A voided payment can have lowered the balance since the request.
    wallet = await lock_wallet(session, payout.branch_id)
    check_balance(payout.amount, wallet.balance)
    await append_entry(
        session,
        branch_id=payout.branch_id,
        amount=-payout.amount,
        reason=EntryReason.PAYOUT,
        ref_id=payout.id,
        at=get_now(),
    )


async def change_payout_state(
    session: AsyncSession, actor: Actor, payout_id: UUID, request: PayoutStateChange
) -> PayoutResponse:
    payout = await session.get(Payout, payout_id, with_for_update=True)
    if payout is None:
        raise NotFoundError("payout")
    if payout.state is not PREVIOUS_STATES[request.to]:
        message = f"a payout in state {payout.state} cannot become {request.to}"
        raise RuleError(ErrorCode.INVALID_PAYOUT_STATE, message)
    if request.to is PayoutState.APPROVED:
        await debit_wallet(session, payout)
    if request.to is PayoutState.PAID:
        payout.paid_at = get_now()
    else:
        payout.decided_by = actor.id
        payout.decided_at = get_now()
    payout.state = request.to
    payout.decision_note = request.note or payout.decision_note
    await session.flush()
    response = await load_payout(session, payout_id)
    await publish_payout(session, actor, response, request.note or None)
    return response


async def list_payouts(
    session: AsyncSession, branch_id: UUID | None, state: PayoutState | None, page: PageRequest
) -> Page[PayoutResponse]:
    statement = PAYOUT_ROWS
    if branch_id:
        statement = statement.where(Payout.branch_id == branch_id)
    if state:
        statement = statement.where(Payout.state == state)
    return await fetch_page(
        session,
        statement,
        page,
        schema=PayoutResponse,
        time_column=Payout.requested_at,
        id_column=Payout.id,
    )
