"""What happens to a shipment at its destination, up to the scenario's current hour."""

from enum import Enum, auto

from clock import add_working_hours, is_past
from sample_values import FAILED_ATTEMPT_NOTES, RETURN_REASONS
from timeline import Timeline

from karwan.notifications.models import NotificationKind
from karwan.rules import ReturnState, Status
from karwan.shipments.models import EventKind, ReturnRecord
from karwan.users.models import User


class Outcome(Enum):
    DELIVERED = auto()
    SECOND_ATTEMPT = auto()
    COUNTER_PICKUP = auto()
    AWAITING_PICKUP = auto()
    RETURNED = auto()
    OVERDUE = auto()
    MISSING = auto()
    CANCELLED = auto()
    REFUND_DUE = auto()


def advance_time(timeline: Timeline, min_hours: float, max_hours: float) -> bool:
    """Move to the shipment's next action, and return whether it has happened yet."""
    duration = timeline.dataset.random.uniform(min_hours, max_hours)
    timeline.hour = add_working_hours(timeline.hour, duration)
    return is_past(timeline.hour)


def pick_up_shipment(timeline: Timeline) -> None:
    clerk = timeline.destination.supervisor
    timeline.shipment.recipient_name = timeline.shipment.receiver_name
    timeline.collect_from_receiver(clerk)
    for status in (Status.ASSIGNED, Status.OUT_FOR_DELIVERY):
        timeline.change_status(status, clerk, EventKind.PICKUP, assignee_id=clerk.id)
    timeline.change_status(
        Status.DELIVERED, clerk, EventKind.PICKUP, note=timeline.shipment.recipient_name
    )
    timeline.notify_office(timeline.origin, NotificationKind.SHIPMENTS_DELIVERED, clerk)


def return_shipment(timeline: Timeline) -> None:
    """The return advances one state every two days, so its age decides its state."""
    dataset = timeline.dataset
    clerk = timeline.destination.manager
    reason = dataset.random.choice(RETURN_REASONS)
    timeline.change_status(Status.RETURNED, clerk, note=reason)
    timeline.notify_office(timeline.origin, NotificationKind.SHIPMENTS_RETURNED, clerk)
    record = dataset.add_row(
        ReturnRecord(
            id=dataset.create_id(),
            shipment_id=timeline.shipment.id,
            reason=reason,
            state=ReturnState.REQUESTED,
            at=timeline.shipment.status_at,
        )
    )
    for state, actor in [
        (ReturnState.IN_TRANSIT_BACK, clerk),
        (ReturnState.RECEIVED_BACK, timeline.origin.supervisor),
        (ReturnState.CLOSED, timeline.origin.manager),
    ]:
        timeline.hour += 48
        if timeline.hour >= 0:
            return
        record.state = state
        timeline.add_event(EventKind.RETURN, actor, return_state=state)


def assign_driver(timeline: Timeline) -> User:
    driver = timeline.dataset.random.choice(timeline.destination.drivers)
    timeline.shipment.assignee_id = driver.id
    timeline.change_status(Status.ASSIGNED, timeline.destination.supervisor)
    timeline.shipment.assigned_at = timeline.shipment.status_at
    return driver


def deliver_shipment(timeline: Timeline, outcome: Outcome) -> None:
    if outcome is Outcome.AWAITING_PICKUP or not advance_time(timeline, 0.2, 5.5):
        return
    if outcome is Outcome.COUNTER_PICKUP:
        pick_up_shipment(timeline)
        return
    driver = assign_driver(timeline)
    if not advance_time(timeline, 0.4, 1.6):
        return
    timeline.change_status(Status.OUT_FOR_DELIVERY, driver)
    if outcome is not Outcome.DELIVERED:
        if not advance_time(timeline, 0.5, 1):
            return
        note = timeline.dataset.random.choice(FAILED_ATTEMPT_NOTES)
        timeline.add_event(EventKind.FAILED_ATTEMPT, driver, note=note)
    if outcome is Outcome.OVERDUE or not advance_time(timeline, 0.5, 2):
        return
    if outcome is Outcome.RETURNED:
        return_shipment(timeline)
        return
    timeline.collect_from_receiver(driver)
    timeline.change_status(Status.DELIVERED, driver)
    timeline.notify_office(timeline.destination, NotificationKind.DRIVER_UPDATE, driver)
    if timeline.origin is not timeline.destination:
        timeline.notify_office(timeline.origin, NotificationKind.SHIPMENTS_DELIVERED, driver)
