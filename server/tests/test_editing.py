import pytest

from karwan.payments.models import PaymentState
from karwan.rules import EDITABLE_STATUSES, Status
from tests.helpers import get_error, put_shipment


@pytest.mark.parametrize("status", EDITABLE_STATUSES)
async def test_edit_saves_the_fields_as_a_new_version(
    kabul_manager, herat, create_shipment, status
):
    shipment = await create_shipment(status=status)

    edited = (await put_shipment(kabul_manager, shipment, herat, weightKg=9)).json()

    assert (edited["weightKg"], edited["version"]) == (9, 2)


@pytest.mark.parametrize("status", EDITABLE_STATUSES)
async def test_edit_writes_an_event(kabul_manager, herat, create_shipment, status):
    shipment = await create_shipment(status=status)

    edited = (await put_shipment(kabul_manager, shipment, herat, weightKg=9)).json()

    assert edited["events"][-1]["kind"] == "edit"


@pytest.mark.parametrize("status", [status for status in Status if status not in EDITABLE_STATUSES])
async def test_edit_is_refused_after_waiting(kabul_manager, herat, create_shipment, status):
    response = await put_shipment(kabul_manager, await create_shipment(status=status), herat)

    assert get_error(response) == (422, "not_editable")


async def test_destination_cannot_edit(herat_manager, herat, create_shipment):
    response = await put_shipment(herat_manager, await create_shipment(), herat)

    assert get_error(response) == (422, "origin_only")


async def test_stale_edit_is_a_conflict(kabul_manager, herat, create_shipment):
    response = await put_shipment(kabul_manager, await create_shipment(version=2), herat, version=1)

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize("change", [{"itemValue": 5}, {"shippingCharge": 5}, {"payer": "receiver"}])
async def test_payment_locks_the_charges(factory, kabul_manager, herat, create_shipment, change):
    shipment = await create_shipment()
    await factory.create_payment(kabul_manager.user, shipment, 200, kind="shipping")

    response = await put_shipment(kabul_manager, shipment, herat, **change)

    assert get_error(response) == (422, "charges_locked")


async def test_payment_does_not_lock_other_fields(factory, kabul_manager, herat, create_shipment):
    shipment = await create_shipment()
    await factory.create_payment(kabul_manager.user, shipment, 200, kind="shipping")

    assert (await put_shipment(kabul_manager, shipment, herat, pieces=7)).json()["pieces"] == 7


async def test_voided_payment_unlocks_the_charges(factory, kabul_manager, herat, create_shipment):
    shipment = await create_shipment()
    voided = {"state": PaymentState.VOIDED, "void_reason": "Typo"}
    await factory.create_payment(kabul_manager.user, shipment, 200, **voided)

    response = await put_shipment(kabul_manager, shipment, herat, itemValue=5)

    assert response.json()["itemValue"] == 5


async def test_payment_at_the_destination_locks_the_destination(
    factory, kabul_manager, herat_manager, mazar, create_shipment
):
    shipment = await create_shipment()
    await factory.create_payment(herat_manager.user, shipment, 200, kind="shipping")

    assert get_error(await put_shipment(kabul_manager, shipment, mazar)) == (422, "charges_locked")


async def test_payment_at_the_origin_allows_a_redirect(
    factory, kabul_manager, mazar, create_shipment
):
    shipment = await create_shipment()
    await factory.create_payment(kabul_manager.user, shipment, 200, kind="shipping")

    response = await put_shipment(kabul_manager, shipment, mazar)

    assert response.json()["destBranchId"] == str(mazar.id)


async def test_redirect_removes_the_shipment_from_its_open_batch(
    factory, kabul_manager, herat, mazar, create_shipment
):
    batch = await factory.create_batch(kabul_manager.user, herat)
    shipment = await create_shipment(status=Status.WAITING, batch_id=batch.id)

    assert (await put_shipment(kabul_manager, shipment, mazar)).json()["batchId"] is None


async def test_edited_name_is_searchable(kabul_manager, herat, create_shipment):
    await put_shipment(kabul_manager, await create_shipment(), herat, receiverName="Zarmina")

    page = (await kabul_manager.get("/shipments?search=zarmina")).json()

    assert [shipment["receiverName"] for shipment in page["items"]] == ["Zarmina"]
