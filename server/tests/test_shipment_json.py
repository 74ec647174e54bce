"""PostgreSQL writes the list's JSON and Pydantic writes a single shipment's, so they must agree."""

from datetime import UTC, datetime

import pytest

from karwan.payments.schemas import PaymentAmount
from karwan.rules import Status
from karwan.shipments.schemas import ShipmentListItem


def pick_fields(document, schema):
    names = [field.serialization_alias for field in schema.model_fields.values()]
    return {name: document[name] for name in names}


async def assert_list_item_equals_detail(client, shipment):
    page = (await client.get("/shipments")).json()
    detail = (await client.get(f"/shipments/{shipment.id}")).json()
    expected = pick_fields(detail, ShipmentListItem)
    expected["payments"] = [pick_fields(payment, PaymentAmount) for payment in detail["payments"]]

    assert page == {"items": [expected], "nextCursor": None}


@pytest.mark.parametrize("status", [Status.PENDING, Status.ASSIGNED, Status.RETURNED])
async def test_list_item_has_the_fields_of_its_status(kabul_manager, create_shipment, status):
    shipment = await create_shipment(status=status)

    await assert_list_item_equals_detail(kabul_manager, shipment)


async def test_list_item_has_its_payments(factory, kabul_manager, create_shipment):
    shipment = await create_shipment(item_value=300)
    await factory.create_payment(kabul_manager.user, shipment, 100)
    await factory.create_payment(kabul_manager.user, shipment, 200)

    await assert_list_item_equals_detail(kabul_manager, shipment)


@pytest.mark.parametrize("microsecond", [0, 1, 500_000])
async def test_list_item_has_the_same_timestamp_format(kabul_manager, create_shipment, microsecond):
    shipment = await create_shipment(created_at=datetime(2026, 3, 1, 20, 5, 0, microsecond, UTC))

    await assert_list_item_equals_detail(kabul_manager, shipment)


async def test_list_item_escapes_text(kabul_manager, create_shipment):
    shipment = await create_shipment(description='"ګل" \\ %b\n\t\x01 📦')

    await assert_list_item_equals_detail(kabul_manager, shipment)
