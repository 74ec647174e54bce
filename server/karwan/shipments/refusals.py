"""Why an action on a shipment is refused.

A `find_*_refusal` returns the error code or None, for bulk actions. A `require_*` raises it.
"""

from collections.abc import Callable, Iterable, Mapping
from uuid import UUID

from karwan.auth.actor import Actor
from karwan.errors import ErrorCode, RuleError
from karwan.rules import TRANSITIONS, Side, Status
from karwan.shipments.locking import LockedShipment
from karwan.shipments.schemas import SkippedShipment

REFUSAL_MESSAGES = {
    ErrorCode.INVALID_TRANSITION: "this status does not allow the action",
    ErrorCode.ORIGIN_ONLY: "only the origin branch may do this",
    ErrorCode.DESTINATION_ONLY: "only the destination branch may do this",
    ErrorCode.PAYMENT_DUE: "the receiver's amount is not fully paid",
    ErrorCode.NOT_EDITABLE: "only a pending or waiting shipment can be edited",
    ErrorCode.INVALID_RETURN_STATE: "`to` is not the next state of a return",
}


def build_refusal_error(shipment: LockedShipment, reason: ErrorCode) -> RuleError:
    return RuleError(reason, f"{shipment.code} is {shipment.status}: {REFUSAL_MESSAGES[reason]}")


def find_side_refusal(actor: Actor, shipment: LockedShipment, side: Side) -> ErrorCode | None:
    if side is Side.ORIGIN and actor.branch_id != shipment.origin_branch_id:
        return ErrorCode.ORIGIN_ONLY
    if side is Side.DESTINATION and actor.branch_id != shipment.dest_branch_id:
        return ErrorCode.DESTINATION_ONLY
    return None


def require_side(actor: Actor, shipment: LockedShipment, side: Side) -> None:
    if reason := find_side_refusal(actor, shipment, side):
        raise build_refusal_error(shipment, reason)


def find_transition_refusal(actor: Actor, shipment: LockedShipment, to: Status) -> ErrorCode | None:
    side = TRANSITIONS[shipment.status].get(to)
    if side is None:
        return ErrorCode.INVALID_TRANSITION
    return find_side_refusal(actor, shipment, side)


def require_transition(actor: Actor, shipment: LockedShipment, to: Status) -> None:
    if reason := find_transition_refusal(actor, shipment, to):
        raise build_refusal_error(shipment, reason)


def partition_shipments(
    shipment_ids: Iterable[UUID],
    locked: Mapping[UUID, LockedShipment],
    find_refusal: Callable[[LockedShipment], ErrorCode | None],
) -> tuple[list[LockedShipment], list[SkippedShipment]]:
    """Return the accepted and the skipped shipments, each once, in the order of `shipment_ids`."""
    accepted, skipped = [], []
    for shipment_id in dict.fromkeys(shipment_ids):
        shipment = locked.get(shipment_id)
        if shipment is None:
            skipped.append(SkippedShipment(id=shipment_id, code=None, reason=ErrorCode.NOT_FOUND))
        elif reason := find_refusal(shipment):
            skipped.append(SkippedShipment(id=shipment_id, code=shipment.code, reason=reason))
        else:
            accepted.append(shipment)
    return accepted, skipped
