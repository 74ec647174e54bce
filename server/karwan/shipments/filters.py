"""The conditions of a shipment list, split into parts that one index each can serve."""

from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Uuid, and_, bindparam, false, or_, true

from karwan.dates import DateRange
from karwan.rules import Status
from karwan.shipments.models import Shipment
from karwan.shipments.schemas import Direction
from karwan.shipments.search_key import SHORT_QUERY_LENGTH
from karwan.statements import inline_constant, inline_parameter, inline_value
from karwan.text import build_search_key, normalize_code

BRANCH_ID = bindparam("branch_id", type_=Uuid)
# With a search or a date range, the best index depends on the size of the branch.
INLINE_BRANCH_ID = inline_parameter("branch_id", Uuid())
IS_IN_RANGE = and_(
    Shipment.range_at >= inline_parameter("range_start", Shipment.range_at.type),
    Shipment.range_at < inline_parameter("range_end", Shipment.range_at.type),
)


class FilterShape(NamedTuple):
    """The part of a filter that determines its statement. The branch and dates are parameters."""

    search: str
    statuses: frozenset[Status]
    has_date_range: bool
    direction: Direction | None


@dataclass(frozen=True)
class ShipmentFilter:
    search: str = ""
    statuses: frozenset[Status] = frozenset()
    date_range: DateRange | None = None
    direction: Direction | None = None

    @property
    def shape(self) -> FilterShape:
        return FilterShape(self.search, self.statuses, self.date_range is not None, self.direction)

    def build_parameters(self, branch_id: UUID) -> dict[str, Any]:
        parameters: dict[str, Any] = {"branch_id": branch_id}
        if self.date_range:
            parameters |= {"range_start": self.date_range.start, "range_end": self.date_range.end}
        return parameters


def match_code(code: str) -> ColumnElement[bool]:
    return (Shipment.temp_code if code.startswith("TMP-") else Shipment.code) == code


def match_key(key: str) -> ColumnElement[bool]:
    """One or two letters match the start of a word. A key has no LIKE wildcard to escape."""
    patterns = [f"%{key}%"]
    # Any two digits are common, so a scan in list order fills a page at once.
    if len(key) <= SHORT_QUERY_LENGTH and not key.isdigit():
        patterns = [f"{key}%", f"% {key}%"]
    return or_(*(Shipment.search_key.like(inline_value(pattern)) for pattern in patterns))


def match_search(search: str) -> ColumnElement[bool]:
    key = build_search_key(search)
    if not key:
        return false()
    code = normalize_code(search)
    if code is None:
        return match_key(key)
    is_complete_code = build_search_key(code) == key
    return match_code(code) if is_complete_code else or_(match_code(code), match_key(key))


def split_by_side(
    table: FromClause, direction: Direction | None, branch_id: ColumnElement[Any] = BRANCH_ID
) -> list[ColumnElement[bool]]:
    """Return disjoint conditions on shipments or batches. They take the parameter `branch_id`."""
    is_outgoing = table.c.origin_branch_id == branch_id
    is_incoming = table.c.dest_branch_id == branch_id
    match direction:
        case Direction.OUTGOING:
            return [is_outgoing]
        case Direction.INCOMING:
            return [is_incoming]
        case None:
            return [is_outgoing, is_incoming & ~is_outgoing]


def split_by_status(shape: FilterShape) -> list[ColumnElement[bool]]:
    """An index yields one status in list order, which helps only without another filter."""
    statuses = [inline_constant(status) for status in sorted(shape.statuses or Status)]
    if shape.statuses and not (shape.search or shape.has_date_range):
        return [Shipment.status == status for status in statuses]
    # Listing every status lets the (branch, status, range_at) indexes seek to a date range.
    if shape.statuses or shape.has_date_range:
        return [Shipment.status.in_(statuses)]
    return [true()]


def build_scans(shape: FilterShape) -> list[ColumnElement[bool]]:
    """Return disjoint conditions that together match the filter, one for each index scan."""
    shared_conditions = []
    if shape.search:
        shared_conditions.append(match_search(shape.search))
    if shape.has_date_range:
        shared_conditions.append(IS_IN_RANGE)
    branch_id = INLINE_BRANCH_ID if shared_conditions else BRANCH_ID
    return [
        and_(side, status, *shared_conditions)
        for side in split_by_side(Shipment.__table__, shape.direction, branch_id)
        for status in split_by_status(shape)
    ]
