from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches.models import Branch
from karwan.branches.schemas import BranchCreate
from karwan.errors import InvalidFieldError
from karwan.sync.changes import record_change
from karwan.sync.models import Entity


async def create_branch(session: AsyncSession, request: BranchCreate) -> Branch:
    if request.code == "TMP":
        raise InvalidFieldError("code", "code TMP is reserved for temporary shipment codes")
    branch = await session.scalar(
        insert(Branch).values(request.model_dump()).on_conflict_do_nothing().returning(Branch)
    )
    if branch is None:
        raise InvalidFieldError("code", f"a branch with code {request.code} already exists")
    branch_ids = await session.scalars(select(Branch.id))
    record_change(session, Entity.BRANCH, branch.id, [*branch_ids, None])
    return branch


async def require_destination(session: AsyncSession, branch_id: UUID) -> None:
    if await session.scalar(select(Branch.id).where(Branch.id == branch_id)) is None:
        raise InvalidFieldError("destBranchId", f"destBranchId {branch_id} is not a branch")
