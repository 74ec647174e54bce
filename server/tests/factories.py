"""Test data, written straight to the database so that a test can start in any state."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from io import BytesIO
from itertools import count
from typing import Any
from uuid import uuid4

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from PIL import Image

from karwan.auth.models import AuthSession
from karwan.auth.passwords import hash_password
from karwan.auth.tokens import encode_token
from karwan.batches.models import Batch
from karwan.branches.models import Branch
from karwan.database import open_transaction
from karwan.dates import get_now, get_today
from karwan.expenses.models import Expense
from karwan.main import create_app
from karwan.payments.models import Payment, PaymentKind, PaymentMethod
from karwan.rules import ASSIGNED_STATUSES, ExpenseCategory, ReturnState, Role, Status
from karwan.settings import Settings
from karwan.shipments.models import Payer, ReturnRecord, Shipment
from karwan.shipments.search_key import build_shipment_search_key
from karwan.users.models import User
from karwan.wallet.models import EntryReason, WalletEntry

PASSWORD = "correct horse battery"
NEW_PASSWORD = "a new password"


def build_shipment_body(destination: Branch, **overrides: Any) -> dict[str, Any]:
    return {
        "id": str(uuid4()),
        "destBranchId": str(destination.id),
        "senderName": "Ahmad Karimi",
        "senderPhone": "0701234567",
        "senderCity": "Kabul",
        "receiverName": "Farid Noori",
        "receiverPhone": "0799876543",
        "receiverCity": "Herat",
        "description": "Clothes",
        "pieces": 2,
        "weightKg": 4.5,
        "itemValue": 0,
        "shippingCharge": 200,
        "payer": "sender",
        **overrides,
    }


def build_image(image_format: str = "PNG", color: str = "white") -> bytes:
    output = BytesIO()
    Image.new("RGB", (40, 40), color).save(output, image_format)
    return output.getvalue()


@asynccontextmanager
async def open_app(settings: Settings) -> AsyncIterator[FastAPI]:
    """Yield an app with its own connection pool, and close the pool afterwards."""
    app = create_app(settings)
    try:
        yield app
    finally:
        await app.state.engine.dispose()


class ApiClient(AsyncClient):
    """An HTTP client for the app. A signed-in one has `user` and `access_token`."""

    user: User
    access_token: str

    def __init__(self, app: FastAPI) -> None:
        super().__init__(transport=ASGITransport(app), base_url="http://karwan.test")


class Factory:
    def __init__(self, app: FastAPI) -> None:
        self.app = app
        self.numbers = count(1)

    async def save(self, record):
        async with open_transaction(self.app.state.engine) as session:
            session.add(record)
        return record

    async def execute(self, statement):
        """Run and commit a statement, and return its buffered result."""
        async with open_transaction(self.app.state.engine) as session:
            return await session.execute(statement)

    async def create_branch(self, code: str, name: str, **overrides: Any) -> Branch:
        return await self.save(Branch(**{"code": code, "name": name, "city": name, **overrides}))

    async def create_user(self, role: Role, branch: Branch | None, **overrides: Any) -> User:
        number = next(self.numbers)
        values = {
            "name": f"{role.title()} {number}",
            "username": f"{role}{number}",
            "phone": f"+9378{number:07d}",
            "role": role,
            "branch_id": branch.id if branch else None,
            "password_hash": await hash_password(PASSWORD, self.app.state.settings),
        }
        return await self.save(User(**values | overrides))

    async def sign_in(self, user: User) -> ApiClient:
        expires_at = get_now() + timedelta(days=1)
        auth_session = await self.save(AuthSession(user_id=user.id, expires_at=expires_at))
        client = ApiClient(self.app)
        client.user = user
        client.access_token = encode_token(self.app.state.settings, auth_session, "access")
        client.headers["Authorization"] = f"Bearer {client.access_token}"
        return client

    async def create_client(self, role: Role, branch: Branch | None, **overrides: Any) -> ApiClient:
        return await self.sign_in(await self.create_user(role, branch, **overrides))

    def build_shipment(self, creator: User, destination: Branch, **overrides: Any) -> Shipment:
        """An unsaved shipment from the creator's branch; the receiver owes nothing by default."""
        created_at = overrides.get("created_at", get_now())
        values = {
            "id": uuid4(),
            "code": f"TST-{next(self.numbers):06d}",
            "origin_branch_id": creator.branch_id,
            "dest_branch_id": destination.id,
            "sender_name": "Ahmad Karimi",
            "sender_phone": "+93701234567",
            "sender_city": "Kabul",
            "receiver_name": "Farid Noori",
            "receiver_phone": "+93799876543",
            "receiver_city": destination.city,
            "description": "Clothes",
            "pieces": 2,
            "weight_kg": 4.5,
            "item_value": 0,
            "shipping_charge": 200,
            "payer": Payer.SENDER,
            "status": Status.PENDING,
            "status_at": created_at,
            "created_by": creator.id,
            "created_at": created_at,
        }
        shipment = Shipment(**values | overrides)
        if shipment.assignee_id:
            shipment.assigned_at = shipment.assigned_at or shipment.status_at
        shipment.search_key = build_shipment_search_key(
            codes=[shipment.code, shipment.temp_code],
            names=[shipment.sender_name, shipment.receiver_name],
            phones=[shipment.sender_phone, shipment.receiver_phone],
        )
        return shipment

    async def create_shipment(
        self, creator: User, destination: Branch, **overrides: Any
    ) -> Shipment:
        """Also creates the assignee or the return record that the status needs, but no events."""
        if overrides.get("status") in ASSIGNED_STATUSES and "assignee_id" not in overrides:
            overrides["assignee_id"] = (await self.create_user(Role.DRIVER, destination)).id
        shipment = await self.save(self.build_shipment(creator, destination, **overrides))
        if shipment.status == Status.RETURNED:
            values = {"reason": "Refused", "state": ReturnState.REQUESTED, "at": shipment.status_at}
            await self.save(ReturnRecord(shipment_id=shipment.id, **values))
        return shipment

    async def create_shipments(
        self, creator: User, destination: Branch, shipment_count: int, **overrides: Any
    ) -> list[Shipment]:
        shipments = [
            self.build_shipment(creator, destination, **overrides) for _ in range(shipment_count)
        ]
        async with open_transaction(self.app.state.engine) as session:
            session.add_all(shipments)
        return shipments

    async def create_batch(self, creator: User, destination: Branch, **overrides: Any) -> Batch:
        values = {
            "code": f"TST-B{next(self.numbers):04d}",
            "origin_branch_id": creator.branch_id,
            "dest_branch_id": destination.id,
            "created_by": creator.id,
            "created_at": get_now(),
        }
        return await self.save(Batch(**values | overrides))

    async def create_expense(self, creator: User, **overrides: Any) -> Expense:
        values = {
            "branch_id": creator.branch_id,
            "category": ExpenseCategory.FUEL,
            "amount": 250,
            "date": get_today(),
            "created_by": creator.id,
            "created_at": get_now(),
        }
        return await self.save(Expense(**values | overrides))

    async def create_payment(
        self, collector: User, shipment: Shipment, amount: int, **overrides: Any
    ) -> Payment:
        """A cash payment of the item value by default, with its wallet entry."""
        values = {
            "shipment_id": shipment.id,
            "branch_id": collector.branch_id,
            "kind": PaymentKind.ITEM,
            "amount": amount,
            "method": PaymentMethod.CASH,
            "collected_by": collector.id,
            "is_driver_cash": collector.role == Role.DRIVER,
            "at": get_now(),
        }
        payment = await self.save(Payment(**values | overrides))
        await self.save(
            WalletEntry(
                branch_id=payment.branch_id,
                amount=amount,
                reason=EntryReason.COLLECTION,
                ref_id=payment.id,
                at=payment.at,
            )
        )
        return payment
