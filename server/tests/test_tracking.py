import re
from uuid import uuid4

import pytest

from karwan.rules import Language, Role, Status
from karwan.shipments.models import Payer
from tests.database import fail_commits
from tests.factories import build_shipment_body
from tests.helpers import post_shipment_action

MAX_PAGE_BYTES = 30_000


async def get_page(client, shipment, **params):
    return await client.get(f"/track/{shipment.tracking_token}", params=params)


async def apply_action(client, shipment, action, **body):
    """Post `action` with the shipment's current version, and require it to succeed."""
    version = (await client.get(f"/shipments/{shipment.id}")).json()["version"]
    response = await post_shipment_action(client, shipment, action, version=version, **body)
    response.raise_for_status()


def get_timeline(response):
    return re.findall(r"<b>(.*)</b>", response.text)


async def test_page_shows_the_code_and_route(anonymous, arrived_shipment):
    response = await get_page(anonymous, arrived_shipment)

    assert re.findall(r"<bdi.*?>(.*?)</bdi>", response.text) == [
        arrived_shipment.code,
        "Kabul",
        "Herat",
    ]


async def test_timeline_lists_the_newest_event_first(anonymous, kabul_manager, herat):
    body = build_shipment_body(herat, trackingToken=str(uuid4()))
    await kabul_manager.post("/shipments", json=body)
    await kabul_manager.post(
        f"/shipments/{body['id']}/status", json={"to": "waiting", "version": 1}
    )

    response = await anonymous.get(f"/track/{body['trackingToken']}")

    assert get_timeline(response) == ["Ready to leave", "Booked in Kabul"]


async def test_counter_pickup_is_one_row(anonymous, herat_manager, arrived_shipment):
    await apply_action(herat_manager, arrived_shipment, "pickup", recipientName="Zarghona")

    assert get_timeline(await get_page(anonymous, arrived_shipment)) == ["Picked up at the branch"]


async def test_change_of_driver_is_one_row(
    anonymous, factory, herat, herat_manager, arrived_shipment
):
    first_id, second_id = [
        str((await factory.create_user(Role.DRIVER, herat)).id) for _ in range(2)
    ]
    await apply_action(
        herat_manager, arrived_shipment, "status", to="assigned", assigneeId=first_id
    )
    await apply_action(herat_manager, arrived_shipment, "reassign", assigneeId=second_id)

    assert get_timeline(await get_page(anonymous, arrived_shipment)) == ["Assigned to a driver"]


async def test_return_shows_its_progress(anonymous, herat_manager, arrived_shipment):
    await apply_action(herat_manager, arrived_shipment, "status", to="returned", note="Refused")
    await apply_action(herat_manager, arrived_shipment, "return-state", to="in_transit_back")

    timeline = get_timeline(await get_page(anonymous, arrived_shipment))

    assert timeline == ["On its way back to Kabul", "Return started"]


async def test_page_omits_names_phones_notes_and_amounts(
    anonymous, herat_manager, herat_driver, create_shipment
):
    shipment = await create_shipment(
        status=Status.OUT_FOR_DELIVERY,
        assignee_id=herat_driver.user.id,
        item_value=918,
        shipping_charge=736,
        payer=Payer.RECEIVER,
        notes="Fragile",
    )
    await apply_action(herat_manager, shipment, "failed-attempts", note="Gate locked")
    await apply_action(herat_manager, shipment, "notes", note="Damaged corner")

    page = (await get_page(anonymous, shipment)).text

    names = ["Ahmad", "Farid", herat_manager.user.name, herat_driver.user.name]
    details = ["701234567", "799876543", "Clothes", "Fragile", "Gate", "Damaged", "918", "736"]
    assert [text for text in names + details if text in page] == []


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("status", Status)
async def test_every_status_renders_within_the_size_limit(
    anonymous, create_shipment, status, language
):
    response = await get_page(anonymous, await create_shipment(status=status), lang=language)

    assert response.status_code == 200
    assert len(response.content) < MAX_PAGE_BYTES


async def test_page_refers_to_no_other_resource(anonymous, arrived_shipment):
    page = (await get_page(anonymous, arrived_shipment)).text

    urls = re.findall(r'(?:href="|src="|url\()([^")]*)', page)
    assert urls == ["data:,", "?lang=en", "?lang=fa-AF", "?lang=ps"]


@pytest.mark.parametrize(
    ("lang", "accept_language", "expected"),
    [
        ("ps", "en-US", 'lang="ps" dir="rtl"'),
        ("", "de,fa-IR;q=0.8,en;q=0.5", 'lang="fa-AF" dir="rtl"'),
        ("xx", "", 'lang="en" dir="ltr"'),
    ],
)
async def test_language_comes_from_the_link_then_the_browser(
    anonymous, arrived_shipment, lang, accept_language, expected
):
    anonymous.headers["Accept-Language"] = accept_language

    assert f"<html {expected}>" in (await get_page(anonymous, arrived_shipment, lang=lang)).text


async def test_translated_city_is_html_escaped(anonymous, factory, kabul_manager):
    translations = {"ps": {"name": "کندهار", "city": "<i>کندهار"}}
    kandahar = await factory.create_branch("KDH", "Kandahar", translations=translations)
    shipment = await factory.create_shipment(kabul_manager.user, kandahar)

    assert "&lt;i&gt;کندهار" in (await get_page(anonymous, shipment, lang="ps")).text


async def test_page_forbids_indexing(anonymous, arrived_shipment):
    assert "noindex" in (await get_page(anonymous, arrived_shipment)).headers["X-Robots-Tag"]


async def test_page_forbids_referrers(anonymous, arrived_shipment):
    assert (await get_page(anonymous, arrived_shipment)).headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("token", ["6f1c0c5e-7b0a-4a52-9d55-3a1f0e9b7c11", "KBL-000001"])
async def test_unknown_token_explains_offline_receipts(anonymous, token):
    response = await anonymous.get(f"/track/{token}")

    assert response.status_code == 404
    assert "the branch may be without internet" in response.text


async def test_unknown_tokens_count_towards_the_rate_limit(
    anonymous, settings, monkeypatch, arrived_shipment
):
    monkeypatch.setattr(settings, "tracking_views_per_address", 2)
    for _ in range(2):
        await anonymous.get(f"/track/{uuid4()}")

    response = await get_page(anonymous, arrived_shipment)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


async def test_database_outage_shows_an_error_page(anonymous, arrived_shipment):
    with fail_commits():
        response = await get_page(anonymous, arrived_shipment)

    assert response.status_code == 503
    assert "Tracking is unavailable right now" in response.text


async def test_log_omits_the_token(anonymous, arrived_shipment, capsys):
    await get_page(anonymous, arrived_shipment)

    log = capsys.readouterr().out
    assert "/track/{tracking_token}" in log
    assert str(arrived_shipment.tracking_token) not in log
