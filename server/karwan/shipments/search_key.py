from collections.abc import Iterable

from karwan.text import AFGHAN_CALLING_CODE, build_search_key

# The trigram index finds a query of this length or less only at the start of a term.
SHORT_QUERY_LENGTH = 2


def build_shipment_search_key(
    *, codes: Iterable[str | None], names: Iterable[str], phones: Iterable[str]
) -> str:
    """Join the folded terms with spaces, which a folded query never contains.

    An Afghan phone is stored in both its international and its national form. A name's later
    words add their first letters as terms, so that a short query finds them too.
    """
    terms = [*filter(None, codes)]
    for name in names:
        terms.append(name)
        terms += [build_search_key(word)[:SHORT_QUERY_LENGTH] for word in name.split()[1:]]
    for phone in phones:
        terms.append(phone.replace("+", "00"))
        if phone.startswith(AFGHAN_CALLING_CODE):
            terms.append("0" + phone.removeprefix(AFGHAN_CALLING_CODE))
    return " ".join(map(build_search_key, terms))
