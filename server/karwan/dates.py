"""Business days, which are days in Kabul whatever the client's time zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from karwan.errors import FieldCode, InvalidFieldError
from karwan.rules import LIMITS

KABUL = ZoneInfo("Asia/Kabul")
# The lower bound also rejects a Solar Hijri date sent as a Gregorian one.
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 1, 1)
MAX_ACTION_AGE = timedelta(days=14)


def get_now() -> datetime:
    return datetime.now(UTC)


def get_kabul_date(timestamp: datetime) -> date:
    return timestamp.astimezone(KABUL).date()


def get_today() -> date:
    return get_kabul_date(get_now())


@lru_cache(maxsize=1024)
def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, KABUL).astimezone(UTC)


def clamp_action_time(timestamp: datetime) -> datetime:
    now = get_now()
    return min(max(timestamp, now - MAX_ACTION_AGE), now).astimezone(UTC)


@dataclass(frozen=True)
class DateRange:
    """Both days are inclusive; `end` is the first instant after the range."""

    first_day: date
    last_day: date

    @property
    def start(self) -> datetime:
        return get_day_start(self.first_day)

    @property
    def end(self) -> datetime:
        return get_day_start(self.last_day + timedelta(days=1))

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]

    def contains(self, timestamp: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return and_(timestamp >= self.start, timestamp < self.end)


FirstDay = Annotated[date | None, Query(alias="from", ge=MIN_DATE, le=MAX_DATE)]
LastDay = Annotated[date | None, Query(alias="to", ge=MIN_DATE, le=MAX_DATE)]


def build_date_range(first_day: date, last_day: date) -> DateRange:
    if first_day > last_day:
        raise InvalidFieldError("from", f"from ({first_day}) is after to ({last_day})")
    return DateRange(first_day, last_day)


async def get_report_range(first_day: FirstDay = None, last_day: LastDay = None) -> DateRange:
    """`to` defaults to today, and `from` to `to`."""
    last_day = last_day or get_today()
    date_range = build_date_range(first_day or last_day, last_day)
    if date_range.day_count > LIMITS.report_days:
        message = f"from and to span more than {LIMITS.report_days} days"
        raise InvalidFieldError("to", message, FieldCode.TOO_LARGE, LIMITS.report_days)
    return date_range


async def get_filter_range(
    first_day: FirstDay = None, last_day: LastDay = None
) -> DateRange | None:
    """An omitted end is unbounded."""
    if first_day is None and last_day is None:
        return None
    return build_date_range(first_day or MIN_DATE, last_day or MAX_DATE)


ReportRange = Annotated[DateRange, Depends(get_report_range)]
FilterRange = Annotated[DateRange | None, Depends(get_filter_range)]
