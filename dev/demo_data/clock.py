"""Scenario time: hours since today's midnight in Kabul, negative for earlier days."""

from datetime import datetime, timedelta

from karwan.dates import get_day_start, get_kabul_date

OPENING_HOUR = 8
CLOSING_HOUR = 18
# The scenario always ends in the early afternoon, so today is busy whatever the real time.
CURRENT_HOUR = 13.5


class Clock:
    def __init__(self, now: datetime) -> None:
        self.now = now
        self.today = get_kabul_date(now)
        self.midnight = get_day_start(self.today)

    def get_timestamp(self, hour: float) -> datetime:
        """Today's working hours are scaled to end now and to start no earlier than midnight."""
        if hour < 0:
            return self.midnight + timedelta(hours=hour)
        worked_hours = CURRENT_HOUR - OPENING_HOUR
        start = max(self.midnight, self.now - timedelta(hours=worked_hours))
        return start + (self.now - start) * ((hour - OPENING_HOUR) / worked_hours)


def get_hour(days_ago: int, hour_of_day: float) -> float:
    return hour_of_day - 24 * days_ago


def add_working_hours(hour: float, duration: float) -> float:
    """Time after closing continues at the next opening; `duration` is at most one working day."""
    if hour % 24 + duration <= CLOSING_HOUR:
        return hour + duration
    return hour + duration + 24 - CLOSING_HOUR + OPENING_HOUR


def is_past(hour: float) -> bool:
    return hour <= CURRENT_HOUR
