from typing import Annotated

from karwan.auth.actor import Actor
from karwan.auth.dependencies import require_permission
from karwan.database import Session
from karwan.pagination import Page, PageQuery
from karwan.routing import create_router
from karwan.rules import Permission
from karwan.wallet import service
from karwan.wallet.schemas import WalletEntryResponse, WalletResponse

router = create_router("wallet")

WalletViewer = Annotated[Actor, require_permission(Permission.VIEW_WALLET)]


@router.get("/wallet")
async def get_wallet(session: Session, actor: WalletViewer) -> WalletResponse:
    """`available` is the balance less the requested payouts."""
    return await service.load_wallet(session, actor.get_branch_id())


@router.get("/wallet/entries")
async def list_wallet_entries(
    session: Session, actor: WalletViewer, page: PageQuery
) -> Page[WalletEntryResponse]:
    return await service.list_entries(session, actor.get_branch_id(), page)
