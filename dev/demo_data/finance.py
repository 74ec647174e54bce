from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from clock import CLOSING_HOUR, get_hour
from dataset import Dataset
from offices import Office

from karwan.dates import get_kabul_date
from karwan.expenses.models import Expense
from karwan.handovers.models import Handover
from karwan.notifications.models import NotificationKind
from karwan.payments.models import Payment
from karwan.payouts.models import Payout, PayoutState
from karwan.rules import ExpenseCategory
from karwan.users.models import User
from karwan.wallet.models import EntryReason, WalletEntry

# Days ago, final state, share of the balance, note.
PAYOUTS = [
    (22, PayoutState.PAID, 0.7, "Weekly transfer to head office"),
    (15, PayoutState.PAID, 0.7, "Weekly transfer to head office"),
    (10, PayoutState.REJECTED, 0.5, "Advance for a second delivery van"),
    (8, PayoutState.PAID, 0.6, "Item values owed to senders"),
    (2, PayoutState.APPROVED, 0.4, "Weekly transfer to head office"),
    (0, PayoutState.REQUESTED, 0.2, "Rent and salaries for next month"),
]
# Category, days ago, typical amount, notes.
EXPENSES = [
    (ExpenseCategory.FUEL, range(0, 30, 2), 1100, ["Diesel for the van", "تیل موتر", "Generator"]),
    (ExpenseCategory.SUPPLIES, range(0, 30, 6), 600, ["Label rolls", "Packing tape and cartons"]),
    (ExpenseCategory.OTHER, range(1, 30, 5), 400, ["Tea and lunch for loaders", "Tyre repair"]),
    (ExpenseCategory.SALARY, [5, 19], 11000, ["Drivers' wages, two weeks"]),
    (ExpenseCategory.RENT, [12], 14000, ["Office and warehouse rent"]),
]


def add_handovers(dataset: Dataset, office: Office) -> None:
    """Drivers hand over each evening; all hold today's cash, and the first also yesterday's."""
    cash_payments: defaultdict[tuple[UUID, date], list[Payment]] = defaultdict(list)
    for payment in dataset.list_rows(Payment):
        if payment.is_driver_cash and payment.branch_id == office.branch.id:
            cash_payments[payment.collected_by, get_kabul_date(payment.at)].append(payment)
    for (driver_id, day), payments in cash_payments.items():
        days_ago = (dataset.clock.today - day).days
        if days_ago == 0 or (days_ago == 1 and driver_id == office.drivers[0].id):
            continue
        expected = sum(payment.amount for payment in payments)
        shortage = 50 if dataset.random.random() < 0.08 else 0
        hour = get_hour(days_ago, CLOSING_HOUR + dataset.random.random() / 2)
        handover = dataset.add_row(
            Handover(
                id=dataset.create_id(),
                branch_id=office.branch.id,
                driver_id=driver_id,
                expected=expected,
                counted=expected - shortage,
                note="The driver had no change for a receiver." if shortage else "",
                payment_count=len(payments),
                received_by=office.manager.id,
                at=dataset.clock.get_timestamp(hour),
                recorded_at=dataset.clock.get_timestamp(hour),
            )
        )
        for payment in payments:
            payment.handover_id = handover.id


def decide_payout(
    dataset: Dataset, payout: Payout, office: Office, administrator: User, hour: float
) -> None:
    payout.decided_by = administrator.id
    payout.decided_at = dataset.clock.get_timestamp(hour)
    if payout.state is PayoutState.REJECTED:
        payout.decision_note = "Request it again with the supplier's quotation."
    else:
        dataset.add_row(
            WalletEntry(
                id=dataset.create_id(),
                branch_id=payout.branch_id,
                amount=-payout.amount,
                reason=EntryReason.PAYOUT,
                ref_id=payout.id,
                at=payout.decided_at,
            )
        )
    if payout.state is PayoutState.PAID:
        payout.paid_at = dataset.clock.get_timestamp(hour + 24)
    dataset.notify_users(
        [office.manager],
        NotificationKind.PAYOUT_DECIDED,
        hour,
        actor=administrator,
        target_type="payout",
        target_id=payout.id,
        amount=payout.amount,
        state=payout.state.value,
    )


def add_payouts(dataset: Dataset, office: Office, administrator: User) -> None:
    for days_ago, state, share, note in PAYOUTS:
        hour = get_hour(days_ago, dataset.random.uniform(11.5, 13))
        requested_at = dataset.clock.get_timestamp(hour)
        balance = sum(
            entry.amount
            for entry in dataset.list_rows(WalletEntry)
            if entry.branch_id == office.branch.id and entry.at <= requested_at
        )
        payout = dataset.add_row(
            Payout(
                id=dataset.create_id(),
                branch_id=office.branch.id,
                amount=round(int(balance * share), -2),
                note=note,
                state=state,
                requested_by=office.manager.id,
                requested_at=requested_at,
            )
        )
        dataset.notify_users(
            [administrator],
            NotificationKind.PAYOUT_REQUESTED,
            hour,
            actor=office.manager,
            target_type="payout",
            target_id=payout.id,
            amount=payout.amount,
            state=PayoutState.REQUESTED,
            branch_id=str(office.branch.id),
        )
        if state is not PayoutState.REQUESTED:
            decide_payout(dataset, payout, office, administrator, hour + 2)


def add_expenses(dataset: Dataset, office: Office) -> None:
    random = dataset.random
    for category, days, amount, notes in EXPENSES:
        for days_ago in days:
            timestamp = dataset.clock.get_timestamp(get_hour(days_ago, random.uniform(8.5, 13)))
            dataset.add_row(
                Expense(
                    id=dataset.create_id(),
                    branch_id=office.branch.id,
                    category=category,
                    amount=round(int(amount * random.uniform(0.8, 1.2)), -1),
                    date=dataset.clock.today - timedelta(days=days_ago),
                    note=random.choice(notes),
                    created_by=random.choice(office.clerks).id,
                    created_at=timestamp,
                    recorded_at=timestamp,
                )
            )
