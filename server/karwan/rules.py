"""The business tables that the app also reads, through the exported rules.json."""

from dataclasses import asdict, dataclass
from enum import StrEnum, auto
from typing import Any

from pydantic.alias_generators import to_camel


class Status(StrEnum):
    PENDING = auto()
    WAITING = auto()
    IN_TRANSIT = auto()
    ARRIVED = auto()
    ASSIGNED = auto()
    OUT_FOR_DELIVERY = auto()
    DELIVERED = auto()
    CANCELLED = auto()
    RETURNED = auto()


class ReturnState(StrEnum):
    REQUESTED = auto()
    IN_TRANSIT_BACK = auto()
    RECEIVED_BACK = auto()
    CLOSED = auto()


class Side(StrEnum):
    ORIGIN = auto()
    DESTINATION = auto()


class Role(StrEnum):
    MANAGER = auto()
    SUPERVISOR = auto()
    ADMIN = auto()
    DRIVER = auto()


class Permission(StrEnum):
    OPERATE_SHIPMENTS = auto()
    COLLECT_PAYMENTS = auto()
    VOID_PAYMENTS = auto()
    RECORD_EXPENSES = auto()
    VIEW_WALLET = auto()
    REQUEST_PAYOUTS = auto()
    DECIDE_PAYOUTS = auto()
    VIEW_EMPLOYEES = auto()
    MANAGE_EMPLOYEES = auto()
    VIEW_REPORTS = auto()
    VIEW_DASHBOARD = auto()
    VIEW_ALL_BRANCHES = auto()
    DELIVER_ASSIGNMENTS = auto()


class ExpenseCategory(StrEnum):
    FUEL = auto()
    RENT = auto()
    SALARY = auto()
    SUPPLIES = auto()
    OTHER = auto()


class Language(StrEnum):
    ENGLISH = "en"
    DARI = "fa-AF"
    PASHTO = "ps"


FINAL_STATUSES = (Status.DELIVERED, Status.CANCELLED, Status.RETURNED)
OPEN_STATUSES = tuple(status for status in Status if status not in FINAL_STATUSES)
EDITABLE_STATUSES = (Status.PENDING, Status.WAITING)
ASSIGNED_STATUSES = (Status.ASSIGNED, Status.OUT_FOR_DELIVERY)

TRANSITIONS: dict[Status, dict[Status, Side]] = {
    Status.PENDING: {Status.WAITING: Side.ORIGIN, Status.CANCELLED: Side.ORIGIN},
    Status.WAITING: {Status.IN_TRANSIT: Side.ORIGIN, Status.CANCELLED: Side.ORIGIN},
    Status.IN_TRANSIT: {Status.ARRIVED: Side.DESTINATION},
    Status.ARRIVED: {Status.ASSIGNED: Side.DESTINATION, Status.RETURNED: Side.DESTINATION},
    Status.ASSIGNED: {Status.OUT_FOR_DELIVERY: Side.DESTINATION, Status.ARRIVED: Side.DESTINATION},
    Status.OUT_FOR_DELIVERY: {
        Status.DELIVERED: Side.DESTINATION,
        Status.RETURNED: Side.DESTINATION,
    },
    Status.DELIVERED: {},
    Status.CANCELLED: {},
    Status.RETURNED: {},
}

RETURN_TRANSITIONS: dict[ReturnState, dict[ReturnState, Side]] = {
    ReturnState.REQUESTED: {ReturnState.IN_TRANSIT_BACK: Side.DESTINATION},
    ReturnState.IN_TRANSIT_BACK: {ReturnState.RECEIVED_BACK: Side.ORIGIN},
    ReturnState.RECEIVED_BACK: {ReturnState.CLOSED: Side.ORIGIN},
    ReturnState.CLOSED: {},
}

PERMISSIONS: dict[Role, tuple[Permission, ...]] = {
    Role.MANAGER: (
        Permission.OPERATE_SHIPMENTS,
        Permission.COLLECT_PAYMENTS,
        Permission.VOID_PAYMENTS,
        Permission.RECORD_EXPENSES,
        Permission.VIEW_WALLET,
        Permission.REQUEST_PAYOUTS,
        Permission.VIEW_EMPLOYEES,
        Permission.MANAGE_EMPLOYEES,
        Permission.VIEW_REPORTS,
        Permission.VIEW_DASHBOARD,
    ),
    Role.SUPERVISOR: (
        Permission.OPERATE_SHIPMENTS,
        Permission.COLLECT_PAYMENTS,
        Permission.RECORD_EXPENSES,
        Permission.VIEW_DASHBOARD,
    ),
    Role.ADMIN: (
        Permission.DECIDE_PAYOUTS,
        Permission.VIEW_EMPLOYEES,
        Permission.VIEW_REPORTS,
        Permission.VIEW_DASHBOARD,
        Permission.VIEW_ALL_BRANCHES,
    ),
    Role.DRIVER: (Permission.COLLECT_PAYMENTS, Permission.DELIVER_ASSIGNMENTS),
}


@dataclass(frozen=True)
class Limits:
    name_length: int = 120
    note_length: int = 1000
    description_length: int = 1000
    pieces: int = 999
    weight_kg: int = 50_000
    amount: int = 100_000_000
    photo_bytes: int = 5 * 1024 * 1024
    report_days: int = 731
    bulk_size: int = 500
    offline_bulk_size: int = 50
    reference_min_length: int = 4
    reference_max_length: int = 64
    password_min_length: int = 8
    password_max_length: int = 128
    username_min_length: int = 3
    username_max_length: int = 32
    overdue_hours: int = 48
    cache_days: int = 30


LIMITS = Limits()


def export_rules() -> dict[str, Any]:
    return {
        "statuses": list(Status),
        "finalStatuses": FINAL_STATUSES,
        "transitions": TRANSITIONS,
        "returnTransitions": RETURN_TRANSITIONS,
        "permissions": PERMISSIONS,
        "limits": {to_camel(name): value for name, value in asdict(LIMITS).items()},
        "expenseCategories": list(ExpenseCategory),
    }
