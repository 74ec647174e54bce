import pytest

from karwan.dates import get_now
from karwan.reports import exports
from karwan.reports.spreadsheet import escape_cell, format_phone
from karwan.rules import Role
from karwan.shipments.models import Payer
from tests.helpers import (
    collect_payment,
    get_payment_rows,
    get_summary,
    post_expense,
    post_void,
)

pytestmark = pytest.mark.usefixtures("midday_clock")


@pytest.mark.parametrize("name", ["summary", "payments"])
async def test_file_starts_with_a_bom(kabul_manager, name):
    response = await kabul_manager.get(f"/reports/{name}.csv")

    assert response.content.startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize("name", ["summary", "payments"])
async def test_file_has_crlf_line_endings(kabul_manager, name):
    response = await kabul_manager.get(f"/reports/{name}.csv")

    assert response.content.count(b"\n") == response.content.count(b"\r\n") > 0


async def test_payer_name_and_phone_are_written_as_text(herat_manager, create_shipment):
    shipment = await create_shipment(
        item_value=500, receiver_name='احمد, "کریم"', receiver_phone="+93701234567"
    )
    await collect_payment(herat_manager, shipment, 500)

    text = (await herat_manager.get("/reports/payments.csv")).text

    assert ',"احمد, ""کریم""",070 123 4567,' in text


async def test_formula_in_a_void_reason_is_escaped(herat_manager, unpaid_shipment):
    payment = await collect_payment(herat_manager, unpaid_shipment, 500)
    await post_void(herat_manager, payment, "=1+1")

    text = (await herat_manager.get("/reports/payments.csv")).text

    assert text.endswith(",'=1+1\r\n")


async def test_negative_net_stays_a_number(kabul_manager):
    await post_expense(kabul_manager, amount=250)

    assert (await get_summary(kabul_manager, {"language": "ps"}))["خالص عاید"] == "-250"


async def test_language_defaults_to_the_users(factory, kabul):
    manager = await factory.create_client(Role.MANAGER, kabul, language="fa-AF")

    assert "عاید خالص" in await get_summary(manager)


async def test_payer_of_the_senders_shipping_is_the_sender(kabul_manager, create_shipment):
    shipment = await create_shipment(payer=Payer.SENDER)
    await collect_payment(kabul_manager, shipment, 200, kind="shipping")

    [row] = await get_payment_rows(kabul_manager)

    assert row["Payer"] == shipment.sender_name


async def test_rows_of_one_instant_span_chunks_without_loss(
    monkeypatch, herat_manager, unpaid_shipment
):
    monkeypatch.setattr(exports, "CHUNK_ROW_COUNT", 2)
    at = get_now().isoformat()
    for amount in range(1, 6):
        await collect_payment(herat_manager, unpaid_shipment, amount, at=at)

    rows = await get_payment_rows(herat_manager)

    assert sorted(int(row["Amount (AFN)"]) for row in rows) == [1, 2, 3, 4, 5]


async def test_only_an_administrator_exports_every_branch(
    admin, kabul_manager, herat_manager, unpaid_shipment
):
    await collect_payment(kabul_manager, unpaid_shipment, 200)
    await collect_payment(herat_manager, unpaid_shipment, 300)

    assert [row["Branch"] for row in await get_payment_rows(admin)] == ["Herat", "Kabul"]
    assert [row["Branch"] for row in await get_payment_rows(kabul_manager)] == ["Kabul"]


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t1", " =1", "＝1", "0042", "123456789012345678"]
)
def test_text_that_excel_would_interpret_is_prefixed(text):
    assert escape_cell(text) == f"'{text}"


def test_direction_marks_are_removed():
    assert escape_cell("\u2066KBL-000123\u2069") == "KBL-000123"


def test_foreign_phone_has_no_leading_plus():
    assert format_phone("+989121234567") == "00 989121234567"
