from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.auth.actor import Actor
from karwan.auth.models import AuthSession
from karwan.employees.schemas import EmployeeCreate, EmployeeList, EmployeeUpdate
from karwan.errors import ErrorCode, ForbiddenError, NotFoundError, RuleError
from karwan.notifications.models import Device
from karwan.rules import ASSIGNED_STATUSES, Role
from karwan.settings import Settings
from karwan.shipments.models import Shipment
from karwan.users.models import User
from karwan.users.queries import match_staff
from karwan.users.schemas import UserCreate, UserResponse
from karwan.users.service import create_user, record_user_change, set_password


async def list_employees(session: AsyncSession, branch_id: UUID | None) -> EmployeeList:
    users = await session.scalars(
        select(User).where(match_staff(branch_id)).order_by(User.name, User.id)
    )
    return EmployeeList(items=[UserResponse.model_validate(user) for user in users])


async def create_employee(
    session: AsyncSession, settings: Settings, actor: Actor, request: EmployeeCreate
) -> UserResponse:
    account = UserCreate(**request.model_dump(), language=actor.language)
    user = await create_user(session, settings, account, actor.get_branch_id())
    return UserResponse.model_validate(user)


async def lock_employee(session: AsyncSession, actor: Actor, employee_id: UUID) -> User:
    user = await session.scalar(
        select(User)
        .where(User.id == employee_id, User.branch_id == actor.get_branch_id())
        .with_for_update(key_share=True)
    )
    if user is None:
        raise NotFoundError("employee")
    if user.role is Role.MANAGER:
        raise ForbiddenError("a manager edits only drivers and supervisors")
    return user


async def deactivate_user(session: AsyncSession, user: User) -> None:
    has_assignments = exists().where(
        Shipment.assignee_id == user.id, Shipment.status.in_(ASSIGNED_STATUSES)
    )
    if await session.scalar(select(has_assignments)):
        raise RuleError(ErrorCode.DRIVER_HAS_ASSIGNMENTS, f"user {user.id} has open assignments")
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    await session.execute(delete(Device).where(Device.user_id == user.id))


async def update_employee(
    session: AsyncSession,
    settings: Settings,
    actor: Actor,
    employee_id: UUID,
    request: EmployeeUpdate,
) -> UserResponse:
    user = await lock_employee(session, actor, employee_id)
    if user.active and not request.active:
        await deactivate_user(session, user)
    if request.password:
        await set_password(session, settings, user, request.password)
    user.name = request.name
    user.phone = request.phone
    user.active = request.active
    try:
        await session.flush()
    except IntegrityError as error:
        raise RuleError(ErrorCode.PHONE_TAKEN, "phone belongs to another user") from error
    record_user_change(session, user)
    return UserResponse.model_validate(user)
