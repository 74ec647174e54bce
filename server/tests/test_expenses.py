import pytest
from sqlalchemy import select

from karwan.expenses.models import ExpenseAudit
from karwan.rules import Role
from tests.helpers import get_entries, get_error, get_items, get_json, post_expense

pytestmark = pytest.mark.usefixtures("midday_clock")

CREATED_AT = "2027-01-10T08:00:00Z"
LAST_SECOND_OF_CREATION_DAY = "2027-01-10T19:29:59Z"
START_OF_NEXT_DAY = "2027-01-10T19:30:00Z"


@pytest.fixture
async def expense(kabul_supervisor, set_time):
    set_time(CREATED_AT)
    return (await post_expense(kabul_supervisor, at=CREATED_AT)).raise_for_status().json()


async def put_expense(client, expense, **changes):
    return await client.put(f"/expenses/{expense['id']}", json=expense | changes)


async def test_expense_is_listed_only_in_its_branch(kabul_manager, herat_manager, expense):
    assert await get_items(kabul_manager, "/expenses") == [expense]
    assert await get_items(herat_manager, "/expenses") == []


async def test_list_is_filtered_by_the_expense_date(kabul_manager, expense):
    earlier = (await post_expense(kabul_manager, date="2027-01-03")).json()

    assert await get_items(kabul_manager, "/expenses", {"to": "2027-01-03"}) == [earlier]


async def test_expense_writes_no_wallet_entry(kabul_manager, expense):
    assert await get_entries(kabul_manager) == []


@pytest.mark.parametrize(
    ("now", "expected_code"),
    [(LAST_SECOND_OF_CREATION_DAY, "future_date"), ("2027-01-10T20:00:00Z", None)],
)
async def test_future_date_check_uses_the_kabul_day(kabul_manager, set_time, now, expected_code):
    set_time(now)

    response = await post_expense(kabul_manager, date="2027-01-11")

    assert response.json().get("code") == expected_code


async def test_solar_hijri_date_is_refused(kabul_manager):
    response = await post_expense(kabul_manager, date="1405-10-21")

    assert response.json()["fields"]["date"]["code"] == "too_small"


async def test_existing_id_is_refused(kabul_manager, expense):
    assert get_error(await post_expense(kabul_manager, id=expense["id"])) == (422, "duplicate_id")


async def test_edit_cannot_set_a_future_date(kabul_supervisor, expense):
    response = await put_expense(kabul_supervisor, expense, date="2027-01-11")

    assert get_error(response) == (422, "future_date")


async def test_edit_queued_on_the_creation_day_is_accepted_later(
    kabul_supervisor, expense, set_time
):
    set_time("2027-01-13T08:00:00Z")

    response = await put_expense(
        kabul_supervisor, expense, amount=300, at=LAST_SECOND_OF_CREATION_DAY
    )

    assert response.json()["amount"] == 300


async def test_deletion_queued_on_the_creation_day_is_accepted_later(
    kabul_supervisor, expense, set_time
):
    set_time("2027-01-13T08:00:00Z")

    await kabul_supervisor.request(
        "DELETE", f"/expenses/{expense['id']}", json={"at": LAST_SECOND_OF_CREATION_DAY}
    )

    assert await get_items(kabul_supervisor, "/expenses") == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_expense_is_locked_after_its_creation_day(kabul_manager, expense, set_time, method):
    set_time("2027-01-13T08:00:00Z")

    response = await kabul_manager.request(
        method, f"/expenses/{expense['id']}", json=expense | {"at": START_OF_NEXT_DAY}
    )

    assert get_error(response) == (422, "expense_locked")


@pytest.mark.parametrize(("role", "expected_status"), [(Role.MANAGER, 200), (Role.SUPERVISOR, 403)])
async def test_only_a_manager_edits_another_users_expense(
    factory, kabul, expense, role, expected_status
):
    client = await factory.create_client(role, kabul)

    assert (await put_expense(client, expense, at=CREATED_AT)).status_code == expected_status


async def test_edit_keeps_an_audit_row(factory, kabul_supervisor, expense):
    await put_expense(kabul_supervisor, expense, amount=300, at=CREATED_AT)

    audit = (await factory.execute(select(ExpenseAudit))).scalar_one()
    assert (audit.action, audit.previous_values["amount"]) == ("edited", 250)


async def test_deletion_keeps_an_audit_row(factory, kabul_manager):
    expense = await factory.create_expense(kabul_manager.user, amount=400)

    await kabul_manager.delete(f"/expenses/{expense.id}")

    audit = (await factory.execute(select(ExpenseAudit))).scalar_one()
    assert (audit.action, audit.by_user_id) == ("deleted", kabul_manager.user.id)
    assert audit.previous_values["amount"] == 400


async def test_repeated_deletion_is_replayed(factory, kabul_manager):
    path = f"/expenses/{(await factory.create_expense(kabul_manager.user)).id}"

    responses = [
        await kabul_manager.delete(path, headers={"Idempotency-Key": "d1"}) for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [204, 204]


async def test_deletion_syncs_as_a_removal(factory, kabul_manager):
    expense = await factory.create_expense(kabul_manager.user)
    cursor = (await get_json(kabul_manager, "/sync"))["cursor"]

    await kabul_manager.delete(f"/expenses/{expense.id}")

    changes = await get_json(kabul_manager, "/sync", {"cursor": cursor})
    assert changes["removed"]["expenses"] == [str(expense.id)]


async def test_subtotals_sum_the_range_by_category(kabul_manager, expense):
    await post_expense(kabul_manager, date="2027-01-02", amount=100)
    await post_expense(kabul_manager, date="2027-01-03", amount=200)

    assert await get_items(kabul_manager, "/expenses/subtotals", {"to": "2027-01-03"}) == [
        {"category": "fuel", "amount": 300}
    ]
