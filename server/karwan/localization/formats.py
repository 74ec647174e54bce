"""Dari and Pashto use Persian digits and the Solar Hijri calendar; times are Kabul's."""

from datetime import date, datetime

from persiantools.digits import en_to_fa
from persiantools.jdatetime import JalaliDate

from karwan.dates import KABUL
from karwan.localization.catalog import load_catalog
from karwan.rules import Language


def localize_digits(text: str, language: Language) -> str:
    return text if language is Language.ENGLISH else en_to_fa(text)


def format_number(number: int, language: Language) -> str:
    text = f"{number:,}"
    if language is Language.ENGLISH:
        return text
    text = en_to_fa(text).replace(",", "\N{ARABIC THOUSANDS SEPARATOR}")
    # The mark keeps the sign on the left of the digits in right-to-left text.
    return f"\N{LEFT-TO-RIGHT MARK}{text}" if number < 0 else text


def format_amount(amount: int, language: Language) -> str:
    pattern: str = load_catalog(language)["amount"]
    return pattern.format(number=format_number(amount, language))


def format_date(day: date, language: Language) -> str:
    parts = day if language is Language.ENGLISH else JalaliDate(day)
    # persiantools has only the Iranian month names.
    month_name = load_catalog(language)["months"][parts.month - 1]
    return localize_digits(f"{parts.day} {month_name} {parts.year}", language)


def format_date_time(timestamp: datetime, language: Language) -> str:
    kabul_time = timestamp.astimezone(KABUL)
    pattern: str = load_catalog(language)["date_time"]
    return pattern.format(
        date=format_date(kabul_time.date(), language),
        time=localize_digits(f"{kabul_time:%H:%M}", language),
    )
