from typing import Annotated
from uuid import UUID

from karwan.auth.actor import Actor
from karwan.auth.dependencies import BranchScope, require_permission
from karwan.database import Session
from karwan.dates import ReportRange
from karwan.employees import service
from karwan.employees.performance import load_driver_performance
from karwan.employees.schemas import (
    EmployeeCreate,
    EmployeeList,
    EmployeeUpdate,
    PerformanceResponse,
)
from karwan.idempotency.service import IDEMPOTENT
from karwan.routing import create_router
from karwan.rules import Permission
from karwan.settings import AppSettings
from karwan.users.schemas import UserResponse

router = create_router("employees")

VIEW_EMPLOYEES = require_permission(Permission.VIEW_EMPLOYEES)
EmployeeManager = Annotated[Actor, require_permission(Permission.MANAGE_EMPLOYEES)]


@router.get("/employees", dependencies=[VIEW_EMPLOYEES])
async def list_employees(session: Session, branch_id: BranchScope) -> EmployeeList:
    return await service.list_employees(session, branch_id)


@router.get("/employees/performance", dependencies=[VIEW_EMPLOYEES])
async def get_employee_performance(
    session: Session, date_range: ReportRange, branch_id: BranchScope
) -> PerformanceResponse:
    """Every driver, and any other employee who has assignments in the range."""
    return PerformanceResponse(items=await load_driver_performance(session, date_range, branch_id))


@router.post("/employees", status_code=201, dependencies=[IDEMPOTENT])
async def create_employee(
    session: Session, settings: AppSettings, actor: EmployeeManager, body: EmployeeCreate
) -> UserResponse:
    return await service.create_employee(session, settings, actor, body)


@router.put("/employees/{employee_id}", dependencies=[IDEMPOTENT])
async def update_employee(
    session: Session,
    settings: AppSettings,
    actor: EmployeeManager,
    employee_id: UUID,
    body: EmployeeUpdate,
) -> UserResponse:
    """Deactivation or a new password signs the employee out everywhere."""
    return await service.update_employee(session, settings, actor, employee_id, body)
