"""Normalization of typed text. test/shared-cases.json keeps it equal to the app's."""

import re
import unicodedata

import phonenumbers

DEFAULT_PHONE_REGION = "AF"
AFGHAN_CALLING_CODE = "+93"
TEMP_CODE_PATTERN = r"^TMP-[23456789ABCDEFGHJKMNPQRSTVWXYZ]{10}$"

DIGIT_TABLE = str.maketrans("۰۱۲۳۴۵۶۷۸۹٠١٢٣٤٥٦٧٨٩", "0123456789" * 2)
# Chat apps put direction marks around copied text. Inside a text, they and U+200C have a meaning.
EDGE_CHARACTERS = (
    " \t\r\n\u00a0\u061c\u200b\u200c\u200e\u200f\u202a\u202b\u202c\u202d\u202e"
    "\u2066\u2067\u2068\u2069\ufeff"
)
LETTER_VARIANTS = {
    "ی": "يىېۍئے",
    "ک": "ك",
    "گ": "ګ",
    "ا": "آأإٱ",
    "ه": "ةۀہھ",
    "و": "ؤ",
    "ت": "ټ",
    "د": "ډ",
    "ر": "ړ",
    "ن": "ڼ",
    "": "\N{ARABIC TATWEEL}",
}
LETTER_TABLE = {
    ord(variant): letter for letter, variants in LETTER_VARIANTS.items() for variant in variants
}


def trim_text(text: str) -> str:
    return text.strip(EDGE_CHARACTERS)


def convert_digits(text: str) -> str:
    return text.translate(DIGIT_TABLE)


def normalize_characters(text: str) -> str:
    """Return `text` in NFKC with ASCII digits and no invisible format characters."""
    composed = convert_digits(unicodedata.normalize("NFKC", text))
    return "".join(character for character in composed if unicodedata.category(character) != "Cf")


def build_search_key(text: str) -> str:
    """Fold case, digits and letter variants, and keep only letters and digits."""
    folded = normalize_characters(text).lower().translate(LETTER_TABLE)
    return "".join(filter(str.isalnum, folded))


def normalize_phone(text: str) -> str | None:
    """Return the number in E.164, or None when it is invalid."""
    compact = re.sub(r"[\s().\-/\u2010-\u2015]", "", normalize_characters(text))
    if not re.fullmatch(r"\+?[0-9]+", compact):
        return None
    try:
        number = phonenumbers.parse(compact, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_username(text: str) -> str:
    return normalize_characters(text).strip().lower()


def normalize_branch_code(text: str) -> str:
    return normalize_characters(text).strip().upper()


def format_shipment_code(branch_code: str, number: int) -> str:
    return f"{branch_code}-{number:06d}"


def format_batch_code(branch_code: str, number: int) -> str:
    return f"{branch_code}-B{number:04d}"


def normalize_code(text: str) -> str | None:
    """Return the canonical shipment code or temporary code, or None when `text` is neither."""
    compact = build_search_key(text).upper()
    if match := re.fullmatch(r"TMP([A-Z0-9]{10})", compact):
        return f"TMP-{match[1]}"
    if match := re.fullmatch(r"([A-Z]{2,5})([0-9]{1,9})", compact):
        return format_shipment_code(match[1], int(match[2]))
    return None
