"""Input as people type and paste it is normalized, or refused with a field error."""

import shlex

import pytest
from sqlalchemy import select

from karwan.branches.models import Branch
from karwan.rules import Role
from karwan.users.models import User
from tests.helpers import post_sign_in

RLM = "\N{RIGHT-TO-LEFT MARK}"
ZWNJ = "\N{ZERO WIDTH NON-JOINER}"
CREATE_USER = "create-user --username laila --name Laila --phone 0701234567 --role manager"


def add_direction_marks(text):
    """Wrap `text` as a chat app does when it is copied."""
    return f"\N{LEFT-TO-RIGHT EMBEDDING}{text}\N{POP DIRECTIONAL FORMATTING}"


TYPED_PHONES = [
    "۰۷۰۱۲۳۴۵۶۷",
    "٠٧٠١٢٣٤٥٦٧",
    " 070 123-4567 ",
    add_direction_marks("+93 70 123 4567"),
]
TYPED_CODES = ["kbl-000123", " KBL 123 ", "kbl۱۲۳", "KBL-٠٠٠١٢٣", add_direction_marks("KBL-000123")]


@pytest.mark.parametrize(
    ("route", "field", "typed", "expected"),
    [
        *(("POST /shipments", "receiverPhone", phone, "+93701234567") for phone in TYPED_PHONES),
        ("POST /shipments", "receiverName", f" {RLM}احمد کریمی{RLM}\n", "احمد کریمی"),
        ("POST /shipments", "receiverName", f"نور{ZWNJ}الله", f"نور{ZWNJ}الله"),
        ("POST /shipments", "description", add_direction_marks("Dried fruit"), "Dried fruit"),
        ("POST /batches", "driverPhone", "۰۰۹۳۷۰۱۲۳۴۵۶۷", "+93701234567"),
        ("POST /batches", "vehiclePlate", add_direction_marks(" KBL 4821"), "KBL 4821"),
        ("POST /payments", "reference", add_direction_marks(" HP-۲۰٤٨ "), "HP-2048"),
        ("POST /expenses", "note", f"{RLM}تیل ", "تیل"),
        ("POST /employees", "username", f" {RLM}Jawad۲ ", "jawad2"),
    ],
)
async def test_field_is_stored_normalized(send_fields, route, field, typed, expected):
    assert (await send_fields(route, **{field: typed})).json()[field] == expected


@pytest.mark.parametrize(
    ("route", "field", "typed", "expected_code"),
    [
        ("POST /shipments", "receiverName", f"{RLM} {RLM}", "required"),
        ("POST /shipments", "receiverPhone", "۰۷۰۱۲۳", "invalid_phone"),
        ("POST /shipments", "weightKg", "۲٫۵", "invalid"),
        ("POST /shipments", "payer", "Sender", "invalid"),
        ("POST /shipments/{shipment_id}/notes", "note", add_direction_marks(""), "required"),
        ("POST /payments", "amount", "۱۰۰", "invalid"),
        ("POST /expenses", "date", "۲۰۲۶-۰۱-۰۱", "invalid"),
        ("POST /expenses", "date", "1405-10-21", "too_small"),
        ("POST /employees", "username", "جواد", "invalid"),
    ],
)
async def test_invalid_field_has_its_error_code(send_fields, route, field, typed, expected_code):
    fields = (await send_fields(route, **{field: typed})).json()["fields"]

    assert {name: error["code"] for name, error in fields.items()} == {field: expected_code}


@pytest.mark.parametrize("identifier", [*TYPED_PHONES, " LAILA۲ ", add_direction_marks("laila2")])
async def test_sign_in_accepts_a_typed_identifier(factory, kabul, anonymous, identifier):
    user = await factory.create_user(Role.MANAGER, kabul, username="laila2", phone="+93701234567")

    assert (await post_sign_in(anonymous, identifier)).json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("saved", "typed"), [("kabul 2048", "kabul ۲۰۴۸"), ("kabul ٢٠٤٨", "kabul 2048")]
)
async def test_password_digits_match_in_any_script(send_fields, anonymous, saved, typed):
    await send_fields("POST /employees", username="jawad", password=saved)

    response = await post_sign_in(anonymous, "jawad", typed)

    assert response.status_code == 200


@pytest.mark.parametrize("code", TYPED_CODES)
async def test_lookup_accepts_a_typed_code(kabul_manager, create_shipment, code):
    shipment = await create_shipment(code="KBL-000123")

    response = await kabul_manager.get("/shipments/lookup", params={"code": code})

    assert response.json()["id"] == str(shipment.id)


async def test_lookup_accepts_a_pasted_tracking_token(kabul_manager, create_shipment):
    shipment = await create_shipment()
    code = add_direction_marks(str(shipment.tracking_token).upper())

    response = await kabul_manager.get("/shipments/lookup", params={"code": code})

    assert response.json()["id"] == str(shipment.id)


@pytest.mark.parametrize("search", [*TYPED_CODES, *TYPED_PHONES, f"{RLM} AHMAD  karimi"])
async def test_search_accepts_typed_text(kabul_manager, create_shipment, search):
    await create_shipment(code="KBL-000123")
    await create_shipment(sender_name="Laila Azizi", sender_phone="+93788888888")

    page = (await kabul_manager.get("/shipments", params={"search": search})).json()

    assert [shipment["code"] for shipment in page["items"]] == ["KBL-000123"]


async def test_cli_normalizes_a_typed_branch(run_command, factory):
    options = [
        "--code",
        add_direction_marks(" hea"),
        "--name",
        f"{RLM}هرات ",
        "--phone",
        "۰۷۰ ۱۲۳ ۴۵۶۷",
    ]

    await run_command(f"create-branch --city Herat {shlex.join(options)}")

    rows = await factory.execute(select(Branch.code, Branch.name, Branch.phone))
    assert rows.all() == [("HEA", "هرات", "+93701234567")]


@pytest.mark.parametrize(
    ("option", "typed", "column", "expected"),
    [
        ("--username", f" {RLM}Laila۲", User.username, "laila2"),
        ("--phone", add_direction_marks("٠٧٩ ٩٨٧ ٦٥٤٣"), User.phone, "+93799876543"),
        ("--email", add_direction_marks("laila@karwan.af "), User.email, "laila@karwan.af"),
        ("--branch", add_direction_marks("kbl "), Branch.code, "KBL"),
    ],
)
async def test_cli_normalizes_a_typed_user(
    run_command, factory, kabul, option, typed, column, expected
):
    await run_command(f"{CREATE_USER} --branch KBL {shlex.join([option, typed])}")

    rows = await factory.execute(select(column).select_from(User).join(Branch))
    assert rows.scalars().all() == [expected]


async def test_cli_resets_the_password_of_a_typed_username(run_command, factory, kabul):
    await factory.create_user(Role.MANAGER, kabul, username="laila2")

    result = await run_command(f"reset-password {shlex.quote(add_direction_marks(' LAILA۲'))}")

    assert result.exit_code == 0


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("create-branch --code کابل --name Kabul --city Kabul", "code: String should match"),
        (f"{CREATE_USER} --branch KBL --phone ۰۷۰", "phone: not a valid phone number"),
        (f"{CREATE_USER} --branch KBL --role Manager", "'manager'"),
    ],
)
async def test_cli_names_an_invalid_option(run_command, kabul, command_line, expected_message):
    result = await run_command(command_line)

    assert result.exit_code != 0
    assert expected_message in result.output
