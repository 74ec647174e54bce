"""CSV that Excel opens as written: UTF-8 with a BOM, CRLF, and text that stays text."""

import csv
import re
from collections.abc import Iterable
from io import StringIO

from karwan.text import AFGHAN_CALLING_CODE

Cell = str | int | None

BYTE_ORDER_MARK = "\ufeff"
BIDI_CONTROLS = re.compile("[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")
FORMULA = r"[\t\r]|\s*[=+\-@＝＋－＠]"
# Excel drops a number's leading zeros and shows one of 12 digits in scientific notation.
LOSSY_NUMBER = r"(?:0[0-9]+|[0-9]{12,})$"
NEEDS_TEXT_PREFIX = re.compile(f"{FORMULA}|{LOSSY_NUMBER}")


def escape_cell(cell: Cell) -> Cell:
    if not isinstance(cell, str):
        return cell
    text = BIDI_CONTROLS.sub("", cell)
    return f"'{text}" if NEEDS_TEXT_PREFIX.match(text) else text


def format_rows(rows: Iterable[Iterable[Cell]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(map(escape_cell, cells) for cells in rows)
    return output.getvalue()


def format_phone(phone: str) -> str:
    """Format an E.164 number as dialled in Afghanistan; the spaces keep it text in Excel."""
    if not phone.startswith(AFGHAN_CALLING_CODE):
        return f"00 {phone.removeprefix('+')}"
    digits = phone.removeprefix(AFGHAN_CALLING_CODE)
    return f"0{digits[:2]} {digits[2:5]} {digits[5:]}"
