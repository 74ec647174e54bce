import pytest
from sqlalchemy import select, update

from karwan.mail.models import MailMessage
from karwan.users.models import User
from tests.helpers import (
    collect_payment,
    get_entries,
    get_error,
    get_items,
    get_json,
    post_payout,
    post_payout_state,
    post_void,
)


@pytest.fixture(autouse=True)
async def payment(kabul_manager, create_shipment):
    """Raises Kabul's wallet balance to 1,000."""
    return await collect_payment(kabul_manager, await create_shipment(item_value=1000), 1000)


@pytest.fixture
async def payout(kabul_manager):
    return (await post_payout(kabul_manager, 800)).raise_for_status().json()


async def get_notifications(client):
    notifications = (await get_json(client, "/sync"))["notifications"]
    return [(item["kind"], item["params"]["state"]) for item in notifications]


async def set_user_emails(factory):
    await factory.execute(update(User).values(email=User.username + "@karwan.test"))


async def list_queued_mail(factory):
    return (await factory.execute(select(MailMessage.template, MailMessage.recipient))).all()


async def test_request_above_the_balance_is_refused(kabul_manager):
    response = await post_payout(kabul_manager, 1200)

    assert get_error(response) == (422, "insufficient_balance")
    assert response.json()["fields"]["amount"]["limit"] == 1000


async def test_new_payout_is_requested(payout):
    assert payout["state"] == "requested"


async def test_request_reserves_its_amount(kabul_manager, payout):
    assert await get_json(kabul_manager, "/wallet") == {"balance": 1000, "available": 200}


@pytest.mark.parametrize(("amount", "expected_status"), [(200, 201), (201, 422)])
async def test_next_request_is_limited_to_the_available_amount(
    kabul_manager, payout, amount, expected_status
):
    assert (await post_payout(kabul_manager, amount)).status_code == expected_status


async def test_approval_debits_the_wallet(kabul_manager, admin, payout):
    await post_payout_state(admin, payout, "approved")

    assert await get_json(kabul_manager, "/wallet") == {"balance": 200, "available": 200}


async def test_rejection_releases_the_amount(kabul_manager, admin, payout):
    await post_payout_state(admin, payout, "rejected")

    assert await get_json(kabul_manager, "/wallet") == {"balance": 1000, "available": 1000}


async def test_decision_stores_its_administrator_and_note(admin, payout):
    decided = (await post_payout_state(admin, payout, "rejected", note="Next week")).json()

    assert (decided["decidedBy"], decided["decisionNote"]) == (str(admin.user.id), "Next week")


async def test_approved_payout_can_be_marked_paid(admin, payout):
    await post_payout_state(admin, payout, "approved")

    assert (await post_payout_state(admin, payout, "paid")).json()["state"] == "paid"


async def test_marking_paid_writes_no_wallet_entry(kabul_manager, admin, payout):
    await post_payout_state(admin, payout, "approved")

    (await post_payout_state(admin, payout, "paid")).raise_for_status()

    assert await get_entries(kabul_manager) == [("payout", -800), ("collection", 1000)]


async def test_approval_checks_the_balance_again(kabul_manager, admin, payment, payout):
    await post_void(kabul_manager, payment)

    response = await post_payout_state(admin, payout, "approved")

    assert get_error(response) == (422, "insufficient_balance")


@pytest.mark.parametrize(
    "states", [["paid"], ["rejected", "approved"], ["approved", "rejected"], ["rejected", "paid"]]
)
async def test_state_out_of_order_is_refused(admin, payout, states):
    responses = [await post_payout_state(admin, payout, state) for state in states]

    assert get_error(responses[-1]) == (422, "invalid_payout_state")


async def test_request_notifies_the_administrators(admin, kabul_manager, payout):
    assert await get_notifications(admin) == [("payout_requested", "requested")]
    assert await get_notifications(kabul_manager) == []


async def test_decision_notifies_only_the_managers(admin, kabul_manager, kabul_supervisor, payout):
    await post_payout_state(admin, payout, "approved")

    assert await get_notifications(kabul_manager) == [("payout_decided", "approved")]
    assert await get_notifications(kabul_supervisor) == []


async def test_request_queues_mail_for_the_administrators(factory, kabul_manager, admin):
    await set_user_emails(factory)

    await post_payout(kabul_manager, 800)

    expected = ("payout_requested", f"{admin.user.username}@karwan.test")
    assert await list_queued_mail(factory) == [expected]


async def test_decision_queues_mail_for_the_managers(factory, kabul_manager, admin, payout):
    await set_user_emails(factory)

    await post_payout_state(admin, payout, "approved")

    expected = ("payout_decided", f"{kabul_manager.user.username}@karwan.test")
    assert await list_queued_mail(factory) == [expected]


async def test_manager_lists_only_their_branch(kabul_manager, herat_manager, payout):
    assert await get_items(kabul_manager, "/payouts") == [payout]
    assert await get_items(herat_manager, "/payouts") == []


async def test_administrator_filters_the_queue_by_state(kabul_manager, admin, payout):
    await post_payout_state(admin, (await post_payout(kabul_manager, 100)).json(), "approved")

    assert await get_items(admin, "/payouts", {"state": "requested"}) == [payout]
