"""Finding a shipment by text or by a scanned code."""

import pytest

from karwan.rules import Status
from tests.helpers import find_shipment_ids, get_error, list_ids


@pytest.fixture
async def shipment(create_shipment):
    await create_shipment()
    return await create_shipment(
        code="KBL-000123",
        temp_code="TMP-7K2M9XQ4AB",
        sender_name="كريم ګل",
        receiver_name="Zarmina Sadat",
        receiver_phone="+93771112233",
    )


@pytest.mark.parametrize(
    "search",
    [
        "KBL-000123",
        "kbl ۱۲۳",
        "000123",
        "tmp-7k2m9xq4ab",
        "کریم گل",
        "MINA sad",
        "077 111",
        "+93 77 111 2233",
        "۰۷۷۱۱۱۲۲۳۳",
    ],
)
async def test_search_finds_text_as_people_type_it(kabul_manager, shipment, search):
    assert await find_shipment_ids(kabul_manager, search=search) == list_ids([shipment])


@pytest.mark.parametrize("search", ["z", "Sa", "گل", "kb"])
async def test_short_search_finds_the_start_of_a_word(kabul_manager, shipment, search):
    assert await find_shipment_ids(kabul_manager, search=search) == list_ids([shipment])


async def test_short_search_finds_digits_inside_a_number(kabul_manager, shipment):
    assert await find_shipment_ids(kabul_manager, search="33") == list_ids([shipment])


async def test_short_search_ignores_letters_inside_a_word(kabul_manager, shipment):
    assert await find_shipment_ids(kabul_manager, search="rm") == []


async def test_search_combines_with_a_status_filter(kabul_manager, create_shipment):
    await create_shipment(receiver_name="Zarmina")
    await create_shipment(status=Status.WAITING)
    expected = await create_shipment(receiver_name="Zarmina", status=Status.WAITING)

    found_ids = await find_shipment_ids(
        kabul_manager, search="zarmina", status=["waiting", "arrived"]
    )

    assert found_ids == list_ids([expected])


@pytest.mark.parametrize("search", ["%", "_", "\\", "\0", "' OR 1=1 --"])
async def test_search_treats_special_characters_as_text(kabul_manager, shipment, search):
    assert await find_shipment_ids(kabul_manager, search=search) == []


async def test_foreign_branch_cannot_look_up_a_code(mazar_manager, shipment):
    assert (await mazar_manager.get("/shipments/lookup?code=KBL-000123")).status_code == 404


@pytest.mark.parametrize("code", ["KBL-000123", "kbl ۰۰۰۱۲۳", "tmp 7k2m9xq4ab"])
async def test_destination_looks_up_a_code_or_its_alias(herat_manager, shipment, code):
    response = await herat_manager.get("/shipments/lookup", params={"code": code})

    assert response.json()["id"] == str(shipment.id)


async def test_lookup_accepts_a_tracking_token(kabul_manager, shipment):
    response = await kabul_manager.get(f"/shipments/lookup?code={shipment.tracking_token}")

    assert response.json()["id"] == str(shipment.id)


@pytest.mark.parametrize("code", ["KBL-999999", "an unrelated QR code", ""])
async def test_lookup_of_unknown_text_is_not_found(kabul_manager, code):
    response = await kabul_manager.get("/shipments/lookup", params={"code": code})

    assert get_error(response) == (404, "not_found")
