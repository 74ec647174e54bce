from datetime import date, datetime
from pathlib import Path
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.dates import DateRange, get_kabul_date, get_today
from karwan.errors import ErrorCode, FieldCode, FieldError, ForbiddenError, NotFoundError, RuleError
from karwan.expenses.models import AuditAction, Expense, ExpenseAudit
from karwan.expenses.queries import EXPENSE_ROWS
from karwan.expenses.receipts import read_receipt, save_receipt
from karwan.expenses.schemas import (
    ExpenseCreate,
    ExpenseResponse,
    ExpenseSubtotal,
    ExpenseSubtotals,
    ExpenseUpdate,
    ReceiptUpload,
)
from karwan.pagination import Page, PageRequest, fetch_page
from karwan.rules import Role
from karwan.statements import insert_record
from karwan.sync.changes import record_change
from karwan.sync.models import Entity


def check_date(expense_date: date) -> None:
    if expense_date > get_today():
        raise RuleError(
            ErrorCode.FUTURE_DATE,
            f"date {expense_date} is after today in Kabul",
            fields={"date": FieldError(FieldCode.TOO_LARGE)},
        )


async def lock_expense(session: AsyncSession, actor: Actor, expense_id: UUID) -> Expense:
    """Lock an expense that the actor may change: their own, or any of a manager's branch."""
    expense = await session.scalar(
        select(Expense)
        .where(Expense.id == expense_id, Expense.branch_id == actor.get_branch_id())
        .with_for_update()
    )
    if expense is None:
        raise NotFoundError("expense")
    if actor.role is not Role.MANAGER and expense.created_by != actor.id:
        raise ForbiddenError("only its creator or a manager can change an expense")
    return expense


def require_creation_day(expense: Expense, at: datetime) -> None:
    creation_day = get_kabul_date(expense.created_at)
    if get_kabul_date(at) > creation_day:
        raise RuleError(ErrorCode.EXPENSE_LOCKED, f"the expense is locked after {creation_day}")


def add_audit_row(
    session: AsyncSession, actor: Actor, expense: Expense, action: AuditAction
) -> None:
    """Call it before the change, because it stores the expense's current values."""
    values = {column.name: getattr(expense, column.name) for column in Expense.__table__.columns}
    session.add(
        ExpenseAudit(
            expense_id=expense.id,
            branch_id=expense.branch_id,
            action=action,
            previous_values=to_jsonable_python(values),
            by_user_id=actor.id,
        )
    )


async def publish_expense(session: AsyncSession, actor: Actor, expense_id: UUID) -> ExpenseResponse:
    """Sync the changed expense to its branch and return it."""
    await session.flush()
    record_change(session, Entity.EXPENSE, expense_id, [actor.branch_id])
    result = await session.execute(EXPENSE_ROWS.where(Expense.id == expense_id))
    return ExpenseResponse.model_validate(result.one())


async def create_expense(
    session: AsyncSession, actor: Actor, request: ExpenseCreate
) -> ExpenseResponse:
    check_date(request.date)
    await insert_record(
        session,
        Expense,
        **request.model_dump(exclude={"at"}),
        branch_id=actor.get_branch_id(),
        created_by=actor.id,
        created_at=request.at,
    )
    return await publish_expense(session, actor, request.id)


async def update_expense(
    session: AsyncSession, actor: Actor, expense_id: UUID, request: ExpenseUpdate
) -> ExpenseResponse:
    expense = await lock_expense(session, actor, expense_id)
    check_date(request.date)
    require_creation_day(expense, request.at)
    add_audit_row(session, actor, expense, AuditAction.EDITED)
    expense.category = request.category
    expense.amount = request.amount
    expense.date = request.date
    expense.note = request.note
    return await publish_expense(session, actor, expense_id)


async def delete_expense(
    session: AsyncSession, actor: Actor, expense_id: UUID, at: datetime
) -> None:
    expense = await lock_expense(session, actor, expense_id)
    require_creation_day(expense, at)
    add_audit_row(session, actor, expense, AuditAction.DELETED)
    await session.delete(expense)
    record_change(session, Entity.EXPENSE, expense_id, [actor.branch_id])


async def attach_receipt(
    session: AsyncSession,
    actor: Actor,
    expense_id: UUID,
    upload: ReceiptUpload,
    upload_directory: Path,
) -> ExpenseResponse:
    expense = await lock_expense(session, actor, expense_id)
    # A first photo alters no record, so it is accepted on any day.
    if expense.receipt_file_name:
        require_creation_day(expense, upload.at)
        add_audit_row(session, actor, expense, AuditAction.EDITED)
    expense.receipt_file_name = await save_receipt(upload_directory, upload.file)
    return await publish_expense(session, actor, expense_id)


async def detach_receipt(
    session: AsyncSession, actor: Actor, expense_id: UUID, at: datetime
) -> ExpenseResponse:
    expense = await lock_expense(session, actor, expense_id)
    if expense.receipt_file_name:
        require_creation_day(expense, at)
        add_audit_row(session, actor, expense, AuditAction.EDITED)
        expense.receipt_file_name = None
    return await publish_expense(session, actor, expense_id)


async def load_receipt(
    session: AsyncSession, branch_id: UUID, expense_id: UUID, upload_directory: Path
) -> tuple[bytes, str]:
    file_name = await session.scalar(
        select(Expense.receipt_file_name).where(
            Expense.id == expense_id, Expense.branch_id == branch_id
        )
    )
    if file_name is None:
        raise NotFoundError("receipt")
    return await read_receipt(upload_directory, file_name)


def build_filter_conditions(
    branch_id: UUID, date_range: DateRange | None
) -> list[ColumnElement[bool]]:
    conditions = [Expense.branch_id == branch_id]
    if date_range:
        conditions.append(Expense.date.between(date_range.first_day, date_range.last_day))
    return conditions


async def list_expenses(
    session: AsyncSession, branch_id: UUID, date_range: DateRange | None, page: PageRequest
) -> Page[ExpenseResponse]:
    return await fetch_page(
        session,
        EXPENSE_ROWS.where(*build_filter_conditions(branch_id, date_range)),
        page,
        schema=ExpenseResponse,
        time_column=Expense.created_at,
        id_column=Expense.id,
    )


async def sum_expenses(
    session: AsyncSession, branch_id: UUID, date_range: DateRange | None
) -> ExpenseSubtotals:
    rows = await session.execute(
        select(Expense.category, func.sum(Expense.amount).label("amount"))
        .where(*build_filter_conditions(branch_id, date_range))
        .group_by(Expense.category)
        .order_by(Expense.category)
    )
    return ExpenseSubtotals(items=[ExpenseSubtotal.model_validate(row) for row in rows])
