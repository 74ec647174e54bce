"""The roles that may call each route."""

from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

from karwan.branches.models import Branch
from karwan.rules import Role
from tests.factories import build_shipment_body

PUBLIC = None
ALL_ROLES = set(Role)
MANAGER = {Role.MANAGER}
ADMIN = {Role.ADMIN}
DRIVER = {Role.DRIVER}
OPERATORS = {Role.MANAGER, Role.SUPERVISOR}


@dataclass(frozen=True)
class Access:
    """`body` is valid for the route, so that a foreign branch's request reaches the record."""

    roles: set[Role] | None
    body: dict[str, Any] = field(default_factory=dict)
    files: dict[str, bytes] | None = None


ACCESS = {
    "GET /health": Access(PUBLIC),
    "GET /track/{tracking_token}": Access(PUBLIC),
    "GET /batches": Access(OPERATORS),
    "POST /batches": Access(OPERATORS),
    "GET /batches/{batch_id}": Access(OPERATORS),
    "PUT /batches/{batch_id}": Access(OPERATORS),
    "DELETE /batches/{batch_id}": Access(OPERATORS),
    "POST /batches/{batch_id}/add": Access(OPERATORS, {"shipmentIds": [str(uuid4())]}),
    "POST /batches/{batch_id}/remove": Access(OPERATORS, {"shipmentIds": [str(uuid4())]}),
    "POST /batches/{batch_id}/dispatch": Access(OPERATORS),
    "POST /batches/{batch_id}/receive": Access(OPERATORS),
    "GET /employees": Access(MANAGER | ADMIN),
    "GET /employees/performance": Access(MANAGER | ADMIN),
    "POST /employees": Access(MANAGER),
    "PUT /employees/{employee_id}": Access(
        MANAGER, {"name": "Jawad", "phone": "0701112233", "active": True}
    ),
    "POST /notifications/read": Access(ALL_ROLES),
    "POST /devices": Access(ALL_ROLES),
    "POST /auth/login": Access(PUBLIC),
    "POST /auth/refresh": Access(PUBLIC),
    "POST /auth/logout": Access(PUBLIC),
    "POST /auth/password": Access(ALL_ROLES),
    "GET /me": Access(ALL_ROLES),
    "PATCH /me": Access(ALL_ROLES),
    "GET /sync": Access(OPERATORS | ADMIN),
    "GET /driver/assignments": Access(DRIVER),
    "GET /shipments": Access(OPERATORS),
    "GET /shipments/count": Access(OPERATORS),
    "POST /shipments": Access(OPERATORS),
    "GET /shipments/lookup": Access(OPERATORS | DRIVER),
    "POST /shipments/bulk-status": Access(OPERATORS),
    "GET /shipments/{shipment_id}": Access(OPERATORS | DRIVER),
    "PUT /shipments/{shipment_id}": Access(
        OPERATORS, build_shipment_body(Branch(id=uuid4()), version=1)
    ),
    "POST /shipments/{shipment_id}/status": Access(
        OPERATORS | DRIVER, {"to": "delivered", "version": 1}
    ),
    "POST /shipments/{shipment_id}/reassign": Access(
        OPERATORS, {"version": 1, "assigneeId": str(uuid4())}
    ),
    "POST /shipments/{shipment_id}/pickup": Access(
        OPERATORS, {"version": 1, "recipientName": "Farid"}
    ),
    "POST /shipments/{shipment_id}/notes": Access(OPERATORS, {"note": "Fragile"}),
    "POST /shipments/{shipment_id}/failed-attempts": Access(OPERATORS | DRIVER, {"note": "Away"}),
    "POST /shipments/{shipment_id}/return-state": Access(OPERATORS, {"to": "closed"}),
    "GET /payments": Access(OPERATORS),
    "GET /payments/subtotals": Access(OPERATORS),
    "POST /payments": Access(OPERATORS | DRIVER),
    "POST /payments/{payment_id}/void": Access(MANAGER, {"reason": "Entered twice"}),
    "GET /wallet": Access(MANAGER),
    "GET /wallet/entries": Access(MANAGER),
    "GET /payouts": Access(MANAGER | ADMIN),
    "POST /payouts": Access(MANAGER),
    "POST /payouts/{payout_id}/state": Access(ADMIN),
    "GET /expenses": Access(OPERATORS),
    "GET /expenses/subtotals": Access(OPERATORS),
    "POST /expenses": Access(OPERATORS),
    "PUT /expenses/{expense_id}": Access(
        OPERATORS, {"category": "fuel", "amount": 250, "date": "2026-01-01"}
    ),
    "DELETE /expenses/{expense_id}": Access(OPERATORS),
    "GET /expenses/{expense_id}/receipt": Access(OPERATORS),
    "PUT /expenses/{expense_id}/receipt": Access(OPERATORS, files={"file": b"photo"}),
    "DELETE /expenses/{expense_id}/receipt": Access(OPERATORS),
    "GET /handovers": Access(OPERATORS),
    "POST /handovers": Access(OPERATORS),
    "GET /dashboard": Access(OPERATORS | ADMIN),
    "GET /reports": Access(MANAGER | ADMIN),
    "GET /reports/branches": Access(ADMIN),
    "GET /reports/summary.csv": Access(MANAGER | ADMIN),
    "GET /reports/payments.csv": Access(MANAGER | ADMIN),
}
