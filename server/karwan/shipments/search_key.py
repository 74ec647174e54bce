from collections.abc import Iterable

from karwan.text import build_search_key

AFGHAN_PREFIX = "+93"


def build_shipment_search_key(
    *, codes: Iterable[str | None], names: Iterable[str], phones: Iterable[str]
) -> str:
    """Join the folded terms with spaces, which a folded query never contains.

    An Afghan phone is stored in both its international and its national form.
    """
    terms = [*filter(None, codes), *names]
    for phone in phones:
        terms.append(phone.replace("+", "00"))
        if phone.startswith(AFGHAN_PREFIX):
            terms.append("0" + phone.removeprefix(AFGHAN_PREFIX))
    return " ".join(map(build_search_key, terms))
