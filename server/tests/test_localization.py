from datetime import UTC, date, datetime
from string import Formatter

import pytest

from karwan.localization.catalog import load_catalog
from karwan.localization.formats import format_amount, format_date, format_date_time
from karwan.rules import Language


def list_placeholders(node):
    """Replace each string of a catalog with its placeholder names."""
    if isinstance(node, dict):
        return {key: list_placeholders(value) for key, value in node.items()}
    if isinstance(node, list):
        return [list_placeholders(value) for value in node]
    return {name for _, name, _, _ in Formatter().parse(node) if name}


@pytest.mark.parametrize("language", [Language.DARI, Language.PASHTO])
def test_catalog_has_the_english_keys_and_placeholders(language):
    expected = list_placeholders(load_catalog(Language.ENGLISH))

    assert list_placeholders(load_catalog(language)) == expected


@pytest.mark.parametrize(
    ("day", "language", "expected"),
    [
        (date(2027, 1, 11), Language.ENGLISH, "11 Jan 2027"),
        (date(2027, 1, 11), Language.DARI, "۲۱ جدی ۱۴۰۵"),
        (date(2027, 1, 11), Language.PASHTO, "۲۱ مرغومی ۱۴۰۵"),
        (date(2025, 3, 20), Language.DARI, "۳۰ حوت ۱۴۰۳"),
        (date(2026, 3, 21), Language.DARI, "۱ حمل ۱۴۰۵"),
        (date(2028, 3, 20), Language.DARI, "۱ حمل ۱۴۰۷"),
    ],
)
def test_date_follows_the_calendar_of_the_language(day, language, expected):
    assert format_date(day, language) == expected


def test_time_is_shown_in_kabul():
    timestamp = datetime(2027, 1, 10, 19, 30, tzinfo=UTC)

    assert format_date_time(timestamp, Language.ENGLISH) == "11 Jan 2027, 00:00"


@pytest.mark.parametrize(
    ("language", "expected"), [(Language.ENGLISH, "1,500 AFN"), (Language.PASHTO, "۱٬۵۰۰ افغانۍ")]
)
def test_amount_uses_the_digits_of_the_language(language, expected):
    assert format_amount(1500, language) == expected
