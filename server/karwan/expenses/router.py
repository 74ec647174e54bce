from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Form, Response

from karwan.auth.actor import Actor
from karwan.auth.dependencies import require_permission
from karwan.database import Session
from karwan.dates import FilterRange
from karwan.expenses import service
from karwan.expenses.receipts import MEDIA_TYPES
from karwan.expenses.schemas import (
    ExpenseCreate,
    ExpenseResponse,
    ExpenseSubtotals,
    ExpenseUpdate,
    ReceiptUpload,
)
from karwan.idempotency.service import IDEMPOTENT
from karwan.pagination import Page, PageQuery
from karwan.routing import create_router
from karwan.rules import Permission
from karwan.schemas import QueuedRequest
from karwan.settings import AppSettings

router = create_router("expenses")


async def get_deletion_time(body: QueuedRequest | None = None) -> datetime:
    return (body or QueuedRequest()).at


DeletionTime = Annotated[datetime, Depends(get_deletion_time)]
ExpenseRecorder = Annotated[Actor, require_permission(Permission.RECORD_EXPENSES)]


@router.get("/expenses")
async def list_expenses(
    session: Session, actor: ExpenseRecorder, date_range: FilterRange, page: PageQuery
) -> Page[ExpenseResponse]:
    """Filtered by `date`, and ordered by `createdAt`, newest first."""
    return await service.list_expenses(session, actor.get_branch_id(), date_range, page)


@router.get("/expenses/subtotals")
async def sum_expenses(
    session: Session, actor: ExpenseRecorder, date_range: FilterRange
) -> ExpenseSubtotals:
    """The sum of every page of `GET /expenses`, by `category`."""
    return await service.sum_expenses(session, actor.get_branch_id(), date_range)


@router.post("/expenses", status_code=201, dependencies=[IDEMPOTENT])
async def create_expense(
    session: Session, actor: ExpenseRecorder, body: ExpenseCreate
) -> ExpenseResponse:
    return await service.create_expense(session, actor, body)


@router.put("/expenses/{expense_id}", dependencies=[IDEMPOTENT])
async def update_expense(
    session: Session, actor: ExpenseRecorder, expense_id: UUID, body: ExpenseUpdate
) -> ExpenseResponse:
    """Allowed while `at` is on the expense's creation day in Kabul."""
    return await service.update_expense(session, actor, expense_id, body)


@router.delete("/expenses/{expense_id}", status_code=204, dependencies=[IDEMPOTENT])
async def delete_expense(
    session: Session, actor: ExpenseRecorder, expense_id: UUID, at: DeletionTime
) -> None:
    """Allowed while `at` is on the expense's creation day in Kabul."""
    await service.delete_expense(session, actor, expense_id, at)


@router.put("/expenses/{expense_id}/receipt", dependencies=[IDEMPOTENT])
async def upload_receipt(
    session: Session,
    actor: ExpenseRecorder,
    settings: AppSettings,
    expense_id: UUID,
    upload: Annotated[ReceiptUpload, Form(media_type="multipart/form-data")],
) -> ExpenseResponse:
    """Attach a JPEG, PNG or WebP photo. Replacing one is an edit of the expense."""
    return await service.attach_receipt(
        session, actor, expense_id, upload, settings.upload_directory
    )


@router.delete("/expenses/{expense_id}/receipt", dependencies=[IDEMPOTENT])
async def delete_receipt(
    session: Session, actor: ExpenseRecorder, expense_id: UUID, at: DeletionTime
) -> ExpenseResponse:
    return await service.detach_receipt(session, actor, expense_id, at)


@router.get(
    "/expenses/{expense_id}/receipt",
    response_class=Response,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
async def get_receipt(
    session: Session, actor: ExpenseRecorder, settings: AppSettings, expense_id: UUID
) -> Response:
    content, media_type = await service.load_receipt(
        session, actor.get_branch_id(), expense_id, settings.upload_directory
    )
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(content, media_type=media_type, headers=headers)
