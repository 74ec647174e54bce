"""The app's Jest tests read the same cases."""

import json
from collections import Counter
from dataclasses import asdict
from pathlib import Path

import pytest

from karwan.shipments.amounts import calculate_amounts_due
from karwan.shipments.models import Payer
from karwan.text import build_search_key, normalize_code, normalize_phone

CASES = json.loads((Path(__file__).parents[2] / "test" / "shared-cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES["amountDue"], ids=lambda case: case["name"])
def test_amounts_due_match_the_shared_case(case):
    paid = Counter()
    for payment in case["payments"]:
        if payment["state"] == "recorded":
            paid[payment["kind"]] += payment["amount"]

    amounts = calculate_amounts_due(
        item_value=case["itemValue"],
        shipping_charge=case["shippingCharge"],
        payer=Payer(case["payer"]),
        paid=paid,
    )

    assert asdict(amounts) == case["expected"]


@pytest.mark.parametrize("case", CASES["searchKey"])
def test_search_key_matches_the_shared_case(case):
    assert build_search_key(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["phone"])
def test_normalized_phone_matches_the_shared_case(case):
    assert normalize_phone(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["code"])
def test_normalized_code_matches_the_shared_case(case):
    assert normalize_code(case["input"]) == case["expected"]
