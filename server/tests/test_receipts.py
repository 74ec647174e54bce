from datetime import timedelta

import pytest

from karwan.dates import get_now
from karwan.rules import LIMITS
from tests.factories import build_image
from tests.helpers import get_error

pytestmark = pytest.mark.usefixtures("midday_clock")

TWO_DAYS_AGO = get_now() - timedelta(days=2)


@pytest.fixture
async def receipt_path(factory, kabul_manager):
    return f"/expenses/{(await factory.create_expense(kabul_manager.user)).id}/receipt"


@pytest.fixture
async def locked_receipt_path(factory, kabul_manager):
    expense = await factory.create_expense(kabul_manager.user, created_at=TWO_DAYS_AGO)
    return f"/expenses/{expense.id}/receipt"


async def put_receipt(client, receipt_path, content, **options):
    return await client.put(
        receipt_path, files={"file": ("receipt.jpg", content, "image/jpeg")}, **options
    )


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_served_with_its_detected_type(
    kabul_manager, kabul_supervisor, receipt_path, image_format
):
    await put_receipt(kabul_manager, receipt_path, build_image(image_format))

    response = await kabul_supervisor.get(receipt_path)

    assert response.content == build_image(image_format)
    assert response.headers["content-type"] == f"image/{image_format.lower()}"


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", build_image("GIF"), build_image()[:60]],
    ids=["empty", "document", "gif", "truncated"],
)
async def test_unsupported_content_is_refused(kabul_manager, receipt_path, content):
    response = await put_receipt(kabul_manager, receipt_path, content)

    assert get_error(response) == (422, "unsupported_image")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_photo_size_is_limited(kabul_manager, receipt_path, extra_bytes, expected_status):
    content = build_image().ljust(LIMITS.photo_bytes + extra_bytes, b"\0")

    assert (await put_receipt(kabul_manager, receipt_path, content)).status_code == expected_status


async def test_other_branch_cannot_read_the_photo(kabul_manager, herat_manager, receipt_path):
    (await put_receipt(kabul_manager, receipt_path, build_image())).raise_for_status()

    assert get_error(await herat_manager.get(receipt_path)) == (404, "not_found")


async def test_upload_sets_has_receipt(kabul_manager, receipt_path):
    assert (await put_receipt(kabul_manager, receipt_path, build_image())).json()["hasReceipt"]


async def test_removal_clears_has_receipt(kabul_manager, receipt_path):
    (await put_receipt(kabul_manager, receipt_path, build_image())).raise_for_status()

    assert not (await kabul_manager.delete(receipt_path)).json()["hasReceipt"]


async def test_removed_photo_is_no_longer_served(kabul_manager, receipt_path):
    (await put_receipt(kabul_manager, receipt_path, build_image())).raise_for_status()

    await kabul_manager.delete(receipt_path)

    assert get_error(await kabul_manager.get(receipt_path)) == (404, "not_found")


async def test_locked_expense_accepts_a_first_photo(kabul_manager, locked_receipt_path):
    assert (await put_receipt(kabul_manager, locked_receipt_path, build_image())).status_code == 200


async def test_locked_expense_refuses_a_replacement(kabul_manager, locked_receipt_path):
    await put_receipt(kabul_manager, locked_receipt_path, build_image())

    response = await put_receipt(kabul_manager, locked_receipt_path, build_image(color="black"))

    assert get_error(response) == (422, "expense_locked")


async def test_replacement_queued_on_the_creation_day_is_accepted(
    kabul_manager, locked_receipt_path
):
    await put_receipt(kabul_manager, locked_receipt_path, build_image())
    replacement = build_image(color="black")

    form = {"at": TWO_DAYS_AGO.isoformat()}
    await put_receipt(kabul_manager, locked_receipt_path, replacement, data=form)

    assert (await kabul_manager.get(locked_receipt_path)).content == replacement


async def test_retried_upload_is_replayed(kabul_manager, locked_receipt_path):
    headers = {"Idempotency-Key": "r1"}

    responses = [
        await put_receipt(kabul_manager, locked_receipt_path, build_image(), headers=headers)
        for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [200, 200]
