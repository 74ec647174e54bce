from typing import Literal
from uuid import UUID

from karwan.rules import Role
from karwan.schemas import Name, Password, Phone, RequestSchema, ResponseSchema, Username
from karwan.users.schemas import UserResponse


class EmployeeCreate(RequestSchema):
    id: UUID
    name: Name
    username: Username
    phone: Phone
    role: Literal[Role.DRIVER, Role.SUPERVISOR]
    password: Password


class EmployeeUpdate(RequestSchema):
    name: Name
    phone: Phone
    active: bool
    password: Password | None = None


class EmployeeList(ResponseSchema):
    items: list[UserResponse]


class DriverPerformance(ResponseSchema):
    user_id: UUID
    name: str
    branch_id: UUID
    active: bool
    assigned: int
    delivered: int
    returned: int
    overdue: int
    active_load: int
    completion_rate: float | None
    average_delivery_hours: float | None


class PerformanceResponse(ResponseSchema):
    items: list[DriverPerformance]
