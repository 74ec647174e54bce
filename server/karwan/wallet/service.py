from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches.models import Branch
from karwan.pagination import Page, PageRequest, fetch_page
from karwan.payments.models import Payment
from karwan.payouts.models import Payout, PayoutState
from karwan.shipments.models import Shipment
from karwan.wallet.models import EntryReason, WalletEntry
from karwan.wallet.schemas import WalletEntryResponse, WalletResponse

REQUESTED_AMOUNT = (
    select(func.coalesce(func.sum(Payout.amount), 0))
    .where(Payout.branch_id == Branch.id, Payout.state == PayoutState.REQUESTED)
    .scalar_subquery()
)
WALLET = select(
    Branch.wallet_balance.label("balance"),
    (Branch.wallet_balance - REQUESTED_AMOUNT).label("available"),
).where(Branch.id == bindparam("branch_id"))
ENTRY_ROWS = (
    select(
        *WalletEntry.__table__.columns,
        Payment.shipment_id,
        Shipment.code.label("shipment_code"),
        Payment.kind.label("payment_kind"),
        Payment.method.label("payment_method"),
    )
    .select_from(WalletEntry)
    .outerjoin(Payment, Payment.id == WalletEntry.ref_id)
    .outerjoin(Shipment, Shipment.id == Payment.shipment_id)
)
INSERT_ENTRY = insert(WalletEntry)


async def load_wallet(session: AsyncSession, branch_id: UUID) -> WalletResponse:
    result = await session.execute(WALLET, {"branch_id": branch_id})
    return WalletResponse.model_validate(result.one())


async def lock_wallet(session: AsyncSession, branch_id: UUID) -> WalletResponse:
    """Block the branch's other wallet writes until the commit."""
    await session.execute(
        select(Branch.id).where(Branch.id == branch_id).with_for_update(key_share=True)
    )
    # A separate statement: the one that waited for the lock has a snapshot from before the wait.
    return await load_wallet(session, branch_id)


async def append_entry(
    session: AsyncSession,
    *,
    branch_id: UUID,
    amount: int,
    reason: EntryReason,
    ref_id: UUID,
    at: datetime,
) -> None:
    """Append to the ledger. Its trigger locks the branch row, so call this late in a write."""
    values = {"branch_id": branch_id, "amount": amount, "reason": reason, "ref_id": ref_id}
    connection = await session.connection()
    await connection.execute(INSERT_ENTRY, {**values, "at": at})


async def list_entries(
    session: AsyncSession, branch_id: UUID, page: PageRequest
) -> Page[WalletEntryResponse]:
    return await fetch_page(
        session,
        ENTRY_ROWS.where(WalletEntry.branch_id == branch_id),
        page,
        schema=WalletEntryResponse,
        time_column=WalletEntry.at,
        id_column=WalletEntry.id,
    )
