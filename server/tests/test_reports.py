from datetime import timedelta

import pytest

from karwan.dates import get_now, get_today
from karwan.rules import LIMITS, ExpenseCategory, Status
from tests.helpers import (
    collect_payment,
    get_error,
    get_items,
    get_json,
    get_payment_rows,
    get_summary,
    post_expense,
    post_void,
)

pytestmark = pytest.mark.usefixtures("midday_clock")


def get_status_counts(figures):
    return {status: count for status, count in figures["statusCounts"].items() if count}


@pytest.fixture
async def old_shipments(create_shipment):
    """Booked three days ago: one is still pending, one was delivered then, and one today."""
    created_at = get_now() - timedelta(days=3)
    await create_shipment(created_at=created_at)
    await create_shipment(created_at=created_at, status=Status.DELIVERED)
    await create_shipment(created_at=created_at, status=Status.DELIVERED, status_at=get_now())


async def test_empty_branch_has_zeros_and_no_rates(kabul_manager):
    dashboard = await get_json(kabul_manager, "/dashboard")

    assert dashboard["statusCounts"] == dict.fromkeys(Status, 0)
    assert dashboard["revenue"] == {"shipping": 0, "item": 0, "total": 0}
    assert (dashboard["completionRate"], dashboard["averageDeliveryHours"]) == (None, None)


@pytest.mark.parametrize("path", ["/dashboard", "/reports"])
async def test_company_without_branches_has_no_revenue(admin, path):
    assert (await get_json(admin, path))["revenue"]["total"] == 0


async def test_dashboard_counts_open_shipments_of_any_day(kabul_manager, old_shipments):
    dashboard = await get_json(kabul_manager, "/dashboard")

    assert get_status_counts(dashboard) == {"pending": 1, "delivered": 1}


async def test_report_counts_only_the_range(kabul_manager, old_shipments):
    assert get_status_counts(await get_json(kabul_manager, "/reports")) == {"delivered": 1}


async def test_deliveries_count_for_the_destination(kabul_manager, herat_manager, old_shipments):
    assert (await get_json(herat_manager, "/dashboard"))["deliveredCount"] == 1
    assert (await get_json(kabul_manager, "/dashboard"))["deliveredCount"] == 0


async def test_company_totals_count_each_shipment_once(admin, old_shipments):
    assert get_status_counts(await get_json(admin, "/dashboard")) == {"pending": 1, "delivered": 1}


async def test_local_shipment_counts_once(factory, kabul, kabul_manager):
    await factory.create_shipment(kabul_manager.user, kabul)

    assert get_status_counts(await get_json(kabul_manager, "/dashboard")) == {"pending": 1}


async def test_chart_is_the_14_days_up_to_today_whatever_the_range(admin, old_shipments):
    days = (await get_json(admin, "/dashboard", {"to": "2026-01-01"}))["days"]

    assert days[-1]["date"] == get_today().isoformat()
    assert [day["booked"] for day in days] == [0] * 10 + [3, 0, 0, 0]
    assert [day["delivered"] for day in days] == [0] * 10 + [1, 0, 0, 1]


async def test_dashboard_shows_delivery_performance(herat_manager, herat_driver, create_shipment):
    assignment = {
        "assignee_id": herat_driver.user.id,
        "assigned_at": get_now() - timedelta(hours=6),
    }
    await create_shipment(status=Status.DELIVERED, **assignment)
    await create_shipment(status=Status.RETURNED, **assignment)

    dashboard = await get_json(herat_manager, "/dashboard")

    assert dashboard["completionRate"] == 0.5
    assert dashboard["averageDeliveryHours"] == pytest.approx(6, abs=0.01)


@pytest.mark.parametrize("path", ["/dashboard", "/reports"])
async def test_revenue_has_two_parts_and_excludes_voids(herat_manager, unpaid_shipment, path):
    await collect_payment(herat_manager, unpaid_shipment, 300)
    await collect_payment(herat_manager, unpaid_shipment, 200, kind="shipping")
    await post_void(herat_manager, await collect_payment(herat_manager, unpaid_shipment, 100))

    assert (await get_json(herat_manager, path))["revenue"] == {
        "shipping": 200,
        "item": 300,
        "total": 500,
    }


@pytest.fixture
async def report_with_expenses(herat_manager, unpaid_shipment):
    """Today's report, with 500 of revenue and 650 of expenses. An older expense is outside it."""
    await collect_payment(herat_manager, unpaid_shipment, 500)
    await post_expense(herat_manager, amount=250)
    await post_expense(herat_manager, amount=400, category="rent")
    await post_expense(herat_manager, amount=999, date="2026-01-01")
    return await get_json(herat_manager, "/reports")


async def test_expenses_are_summed_by_category(report_with_expenses):
    expected = dict.fromkeys(ExpenseCategory, 0) | {"fuel": 250, "rent": 400}

    assert report_with_expenses["expenses"]["byCategory"] == expected


async def test_report_day_has_its_revenue_and_expenses(report_with_expenses):
    expected = {"date": get_today().isoformat(), "revenue": 500, "expenses": 650}

    assert report_with_expenses["days"] == [expected]


async def test_net_is_revenue_less_expenses(report_with_expenses):
    assert report_with_expenses["net"] == -150


REVENUE_BY_DAY = [("2027-01-10", 100), ("2027-01-11", 200)]


@pytest.fixture
async def midnight_payments(herat_manager, unpaid_shipment, set_time):
    """One payment in the last second of a Kabul day, and one in the first second of the next."""
    set_time("2027-01-10T20:00:00Z")
    await collect_payment(herat_manager, unpaid_shipment, 100, at="2027-01-10T19:29:59Z")
    await collect_payment(herat_manager, unpaid_shipment, 200, at="2027-01-10T19:30:00Z")


@pytest.mark.parametrize("path", ["/dashboard", "/reports"])
@pytest.mark.parametrize(("day", "expected"), REVENUE_BY_DAY)
async def test_revenue_total_uses_kabul_days(herat_manager, midnight_payments, path, day, expected):
    figures = await get_json(herat_manager, path, {"from": day, "to": day})

    assert figures["revenue"]["total"] == expected


@pytest.mark.parametrize(("day", "expected"), REVENUE_BY_DAY)
async def test_chart_uses_kabul_days(herat_manager, midnight_payments, day, expected):
    dashboard = await get_json(herat_manager, "/dashboard", {"from": day, "to": day})

    assert {item["date"]: item["revenue"] for item in dashboard["days"]}[day] == expected


@pytest.mark.parametrize(("day", "expected"), REVENUE_BY_DAY)
async def test_summary_export_uses_kabul_days(herat_manager, midnight_payments, day, expected):
    summary = await get_summary(herat_manager, {"from": day, "to": day})

    assert summary[day] == str(expected)


@pytest.mark.parametrize(("day", "expected"), REVENUE_BY_DAY)
async def test_payment_export_uses_kabul_days(herat_manager, midnight_payments, day, expected):
    [row] = await get_payment_rows(herat_manager, {"from": day, "to": day})

    assert (row["Date"], row["Amount (AFN)"]) == (day, str(expected))


@pytest.fixture
async def payments_in_two_branches(kabul_manager, herat_manager, unpaid_shipment):
    await collect_payment(kabul_manager, unpaid_shipment, 200)
    await collect_payment(herat_manager, unpaid_shipment, 300)


async def test_administrator_filters_by_branch(admin, kabul, payments_in_two_branches):
    dashboard = await get_json(admin, "/dashboard", {"branchId": str(kabul.id)})

    assert (dashboard["walletBalance"], dashboard["revenue"]["total"]) == (200, 200)


async def test_administrator_gets_company_totals_by_default(admin, payments_in_two_branches):
    dashboard = await get_json(admin, "/dashboard")

    assert (dashboard["walletBalance"], dashboard["revenue"]["total"]) == (500, 500)


@pytest.mark.parametrize(
    "path", ["/dashboard", "/reports", "/reports/summary.csv", "/reports/payments.csv", "/payouts"]
)
async def test_manager_cannot_choose_another_branch(kabul_manager, herat, path):
    response = await kabul_manager.get(path, params={"branchId": str(herat.id)})

    assert get_error(response) == (404, "not_found")


async def test_range_beyond_two_years_is_refused(kabul_manager):
    response = await kabul_manager.get(
        "/reports", params={"from": "2024-01-01", "to": "2026-01-01"}
    )

    assert response.json()["fields"] == {"to": {"code": "too_large", "limit": LIMITS.report_days}}


async def test_comparison_has_each_branchs_figures(
    admin, kabul, herat, herat_manager, create_shipment
):
    await collect_payment(
        herat_manager, await create_shipment(status=Status.DELIVERED, item_value=500), 500
    )
    await post_expense(herat_manager, amount=250)

    branches = await get_items(admin, "/reports/branches")

    fields = (
        "branchId",
        "booked",
        "delivered",
        "revenue",
        "expenses",
        "walletBalance",
        "completionRate",
    )
    assert [[branch[field] for field in fields] for branch in branches] == [
        [str(herat.id), 0, 1, 500, 250, 500, 1],
        [str(kabul.id), 1, 0, 0, 0, 0, None],
    ]
