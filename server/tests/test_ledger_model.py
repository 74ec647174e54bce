"""Random payments, voids and payouts against the API, compared with an in-memory model."""

import asyncio

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from karwan.dates import get_today
from karwan.rules import Role
from tests.database import delete_all_rows
from tests.helpers import (
    get_entries,
    get_json,
    get_payment_rows,
    get_summary,
    post_payment,
    post_payout,
    post_payout_state,
    post_void,
)

SEED = 1405
SHIPMENT_COUNT = 2
CHARGES = {"item": 500, "shipping": 200}
PAYOUT_TRANSITIONS = {("requested", "approved"), ("requested", "rejected"), ("approved", "paid")}
# Multiples of 50 often equal a limit exactly.
AMOUNTS = st.integers(1, 6).map(lambda multiple: multiple * 50)


def sum_amounts(records, **fields):
    return sum(record["amount"] for record in records if fields.items() <= record.items())


class LedgerMachine(RuleBasedStateMachine):
    """Runs in a thread, and submits each request to the event loop that owns the app."""

    def __init__(self, factory, loop):
        super().__init__()
        self.loop = loop
        self.payments = []
        self.payouts = []
        # The range stays valid when a run crosses midnight.
        self.date_range = {"from": get_today().isoformat()}
        self.run_coroutine(self.create_records(factory))

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def create_records(self, factory):
        await delete_all_rows(factory.app.state.engine)
        branch = await factory.create_branch("KBL", "Kabul")
        self.manager = await factory.create_client(Role.MANAGER, branch)
        self.admin = await factory.create_client(Role.ADMIN, None)
        self.shipments = await factory.create_shipments(
            self.manager.user,
            branch,
            SHIPMENT_COUNT,
            item_value=CHARGES["item"],
            shipping_charge=CHARGES["shipping"],
        )

    def send_request(self, request, *, is_allowed):
        response = self.run_coroutine(request)
        assert response.status_code in ((200, 201) if is_allowed else (422,)), response.text
        return response.json()

    @property
    def revenue(self):
        return sum_amounts(self.payments, state="recorded")

    @property
    def balance(self):
        approved = sum_amounts(self.payouts, state="approved")
        paid = sum_amounts(self.payouts, state="paid")
        return self.revenue - approved - paid

    @property
    def available(self):
        return self.balance - sum_amounts(self.payouts, state="requested")

    @rule(
        index=st.integers(0, SHIPMENT_COUNT - 1),
        kind=st.sampled_from(list(CHARGES)),
        amount=AMOUNTS,
    )
    def collect_payment(self, index, kind, amount):
        shipment = self.shipments[index]
        paid = sum_amounts(self.payments, shipmentId=str(shipment.id), kind=kind, state="recorded")
        is_allowed = paid + amount <= CHARGES[kind]
        payment = self.send_request(
            post_payment(self.manager, shipment, amount, kind=kind), is_allowed=is_allowed
        )
        if is_allowed:
            self.payments.append(payment)

    @precondition(lambda self: self.payments)
    @rule(data=st.data())
    def void_payment(self, data):
        payment = self.payments[data.draw(st.integers(0, len(self.payments) - 1))]
        self.send_request(
            post_void(self.manager, payment), is_allowed=payment["state"] == "recorded"
        )
        payment["state"] = "voided"

    @rule(amount=AMOUNTS)
    def request_payout(self, amount):
        is_allowed = amount <= self.available
        payout = self.send_request(post_payout(self.manager, amount), is_allowed=is_allowed)
        if is_allowed:
            self.payouts.append(payout)

    @precondition(lambda self: self.payouts)
    @rule(data=st.data(), state=st.sampled_from(["approved", "rejected", "paid"]))
    def change_payout_state(self, data, state):
        payout = self.payouts[data.draw(st.integers(0, len(self.payouts) - 1))]
        is_funded = state != "approved" or payout["amount"] <= self.balance
        is_allowed = is_funded and (payout["state"], state) in PAYOUT_TRANSITIONS
        self.send_request(post_payout_state(self.admin, payout, state), is_allowed=is_allowed)
        if is_allowed:
            payout["state"] = state

    @invariant()
    def check_wallet(self):
        wallet = self.run_coroutine(get_json(self.manager, "/wallet"))
        entries = self.run_coroutine(get_entries(self.manager))
        assert wallet == {"balance": self.balance, "available": self.available}
        assert sum(amount for _, amount in entries) == self.balance

    @invariant()
    def check_figures(self):
        dashboard = self.run_coroutine(get_json(self.manager, "/dashboard", self.date_range))
        report = self.run_coroutine(get_json(self.manager, "/reports", self.date_range))
        summary = self.run_coroutine(get_summary(self.manager, self.date_range))
        payment_rows = self.run_coroutine(get_payment_rows(self.manager, self.date_range))
        assert dashboard["walletBalance"] == self.balance
        assert dashboard["revenue"] == report["revenue"]
        assert report["revenue"]["total"] == int(summary["Revenue"]) == self.revenue
        assert sum(day["revenue"] for day in dashboard["days"]) == self.revenue
        assert sum(int(row["Amount (AFN)"]) for row in payment_rows) == self.revenue


async def test_ledger_and_figures_follow_the_model(factory):
    loop = asyncio.get_running_loop()
    options = settings(
        max_examples=8,
        stateful_step_count=25,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )

    await asyncio.to_thread(
        run_state_machine_as_test,
        seed(SEED)(lambda: LedgerMachine(factory, loop)),
        settings=options,
    )
