"""Thirty days of bookings, and the batches that carry them."""

from calendar import FRIDAY
from datetime import timedelta
from typing import NamedTuple

from clock import CURRENT_HOUR, OPENING_HOUR, get_hour, is_past
from dataset import Dataset
from delivery import Outcome, deliver_shipment
from offices import Office
from sample_values import CANCEL_NOTES, create_phone
from timeline import Timeline

from karwan.batches.models import Batch, BatchState
from karwan.notifications.models import NotificationKind
from karwan.payments.models import PaymentKind
from karwan.rules import Status
from karwan.shipments.models import EventKind, Payer
from karwan.text import format_batch_code

DAY_COUNT = 30
LAST_BOOKING_HOUR = 15.5
BATCH_OPENING_HOUR = 11
BATCH_CLOSING_HOUR = 16
DISPATCH_HOUR = 16.5
RECEIVING_HOUR = 8.5

# Origin, then destination: (shipments a day, days in transit).
ROUTES = {
    "KBL": {"HEA": (8, 2), "MZR": (7, 1), "KDH": (5, 1)},
    "HEA": {"KBL": (7, 2), "MZR": (2, 1)},
    "MZR": {"KBL": (7, 1), "HEA": (3, 1)},
    "KDH": {"KBL": (4, 2), "HEA": (3, 1)},
}
OUTCOME_WEIGHTS = {
    Outcome.DELIVERED: 76,
    Outcome.SECOND_ATTEMPT: 6,
    Outcome.COUNTER_PICKUP: 13,
    Outcome.RETURNED: 2,
    Outcome.CANCELLED: 3,
}
# (days ago, origin, destination): extra bookings, so that every case is present.
SCRIPTED_OUTCOMES = {
    (0, "KBL", "KDH"): [Outcome.CANCELLED],
    (1, "KBL", "MZR"): [Outcome.REFUND_DUE],
    (1, "MZR", "KBL"): [Outcome.AWAITING_PICKUP, *[Outcome.DELIVERED] * 5],
    (2, "HEA", "KBL"): [Outcome.AWAITING_PICKUP, *[Outcome.DELIVERED] * 5],
    (2, "KBL", "HEA"): [Outcome.AWAITING_PICKUP, *[Outcome.DELIVERED] * 4],
    (2, "MZR", "KBL"): [Outcome.RETURNED],
    (3, "HEA", "KBL"): [Outcome.MISSING],
    (3, "KBL", "HEA"): [Outcome.RETURNED],
    (4, "MZR", "KBL"): [Outcome.OVERDUE],
    (5, "KBL", "HEA"): [Outcome.OVERDUE],
    (5, "MZR", "KBL"): [Outcome.RETURNED],
    (6, "KBL", "HEA"): [Outcome.RETURNED],
    (8, "KBL", "HEA"): [Outcome.RETURNED],
    (12, "KBL", "HEA"): [Outcome.RETURNED],
}


class Booking(NamedTuple):
    timeline: Timeline
    outcome: Outcome


def plan_outcomes(dataset: Dataset, days_ago: int, origin: str, destination: str) -> list[Outcome]:
    is_friday = (dataset.clock.today - timedelta(days=days_ago)).weekday() == FRIDAY
    demand = 0.3 if is_friday and days_ago > 0 else dataset.random.uniform(0.7, 1.3)
    daily_count, _ = ROUTES[origin][destination]
    booking_count = round(daily_count * demand)
    outcomes = dataset.random.choices(
        list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()), k=booking_count
    )
    return outcomes + SCRIPTED_OUTCOMES.get((days_ago, origin, destination), [])


def cancel_shipment(timeline: Timeline, *, is_refunded: bool) -> None:
    timeline.shipment.payer = Payer.SENDER
    payment = timeline.add_payment(PaymentKind.SHIPPING, timeline.clerk)
    timeline.hour += 0.1
    note = timeline.dataset.random.choice(CANCEL_NOTES)
    timeline.shipment.cancel_note = note
    timeline.change_status(Status.CANCELLED, timeline.clerk, note=note)
    if is_refunded:
        timeline.void_payment(payment, "Refunded to the sender after the cancellation.")


def book_shipments(
    dataset: Dataset, offices: dict[str, Office], origin: str, days_ago: int
) -> dict[str, list[Booking]]:
    """Book one day of `origin` in time order, and return the uncancelled ones by destination."""
    last_hour = LAST_BOOKING_HOUR if days_ago > 0 else CURRENT_HOUR - 0.2
    plans = [
        (get_hour(days_ago, dataset.random.uniform(OPENING_HOUR, last_hour)), destination, outcome)
        for destination in ROUTES[origin]
        for outcome in plan_outcomes(dataset, days_ago, origin, destination)
    ]
    bookings: dict[str, list[Booking]] = {}
    for hour, destination, outcome in sorted(plans, key=lambda plan: plan[0]):
        timeline = Timeline(dataset, offices[origin], offices[destination], hour)
        if outcome in (Outcome.CANCELLED, Outcome.REFUND_DUE):
            cancel_shipment(timeline, is_refunded=outcome is Outcome.CANCELLED)
            continue
        is_payment_deferred = days_ago == 0 and dataset.random.random() < 0.25
        if timeline.shipment.payer is Payer.SENDER and not is_payment_deferred:
            timeline.add_payment(PaymentKind.SHIPPING, timeline.clerk)
        bookings.setdefault(destination, []).append(Booking(timeline, outcome))
    return bookings


def open_batch(dataset: Dataset, bookings: list[Booking], days_ago: int) -> Batch | None:
    """Add the morning's bookings when the batch opens, and the others before it leaves."""
    origin, destination = bookings[0].timeline.origin, bookings[0].timeline.destination
    opening_hour = get_hour(days_ago, BATCH_OPENING_HOUR)
    closing_hour = get_hour(days_ago, BATCH_CLOSING_HOUR)
    batch_id = dataset.create_id()
    for timeline, _ in bookings:
        timeline.hour = opening_hour if timeline.hour < opening_hour else closing_hour
        if is_past(timeline.hour):
            timeline.shipment.batch_id = batch_id
            timeline.change_status(Status.WAITING, origin.supervisor)
    if not any(timeline.shipment.batch_id for timeline, _ in bookings):
        return None
    origin.branch.last_batch_number += 1
    return dataset.add_row(
        Batch(
            id=batch_id,
            code=format_batch_code(origin.branch.code, origin.branch.last_batch_number),
            origin_branch_id=origin.branch.id,
            dest_branch_id=destination.branch.id,
            state=BatchState.OPEN,
            vehicle_plate=f"{origin.branch.code} {dataset.random.randint(10_000, 99_999)}",
            driver_phone=create_phone(dataset.random),
            created_by=origin.supervisor.id,
            created_at=dataset.clock.get_timestamp(opening_hour),
        )
    )


def dispatch_batch(dataset: Dataset, batch: Batch, bookings: list[Booking], hour: float) -> None:
    origin, destination = bookings[0].timeline.origin, bookings[0].timeline.destination
    batch.state = BatchState.DISPATCHED
    batch.dispatched_at = dataset.clock.get_timestamp(hour)
    for timeline, _ in bookings:
        timeline.hour = hour
        timeline.change_status(Status.IN_TRANSIT, origin.manager)
    dataset.notify_users(
        destination.clerks,
        NotificationKind.BATCH_DISPATCHED,
        hour,
        actor=origin.manager,
        target_type="batch",
        target_id=batch.id,
        count=len(bookings),
        code=batch.code,
        branch_id=str(origin.branch.id),
    )


def receive_batch(dataset: Dataset, batch: Batch, bookings: list[Booking], hour: float) -> None:
    batch.state = BatchState.RECEIVED
    batch.received_at = dataset.clock.get_timestamp(hour)
    for timeline, outcome in bookings:
        timeline.hour = hour
        clerk = timeline.destination.supervisor
        if outcome is Outcome.MISSING:
            timeline.shipment.is_missing = True
            timeline.add_event(EventKind.MISSING, clerk)
            timeline.notify_office(timeline.origin, NotificationKind.SHIPMENTS_MISSING, clerk)
        else:
            timeline.change_status(Status.ARRIVED, clerk)
            deliver_shipment(timeline, outcome)


def ship_bookings(
    dataset: Dataset, bookings: list[Booking], days_ago: int, transit_days: int
) -> None:
    batch = open_batch(dataset, bookings, days_ago)
    dispatch_hour = get_hour(days_ago, DISPATCH_HOUR + dataset.random.random())
    if batch is None or not is_past(dispatch_hour):
        return
    dispatch_batch(dataset, batch, bookings, dispatch_hour)
    receiving_hour = get_hour(days_ago - transit_days, RECEIVING_HOUR + dataset.random.random())
    if is_past(receiving_hour):
        receive_batch(dataset, batch, bookings, receiving_hour)


def add_history(dataset: Dataset, offices: dict[str, Office]) -> None:
    for days_ago in reversed(range(DAY_COUNT)):
        for origin, routes in ROUTES.items():
            for destination, bookings in book_shipments(dataset, offices, origin, days_ago).items():
                _, transit_days = routes[destination]
                ship_bookings(dataset, bookings, days_ago, transit_days)
