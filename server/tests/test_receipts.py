from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from karwan.dates import get_now
from karwan.rules import LIMITS
from tests.helpers import get_error


def build_image(image_format="PNG", color="white"):
    output = BytesIO()
    Image.new("RGB", (40, 40), color).save(output, image_format)
    return output.getvalue()


@pytest.fixture
async def path(factory, kabul_manager):
    return f"/expenses/{(await factory.create_expense(kabul_manager.user)).id}/receipt"


@pytest.fixture
async def locked_expense(factory, kabul_manager):
    return await factory.create_expense(
        kabul_manager.user, created_at=get_now() - timedelta(days=2)
    )


async def put_receipt(client, path, content, **options):
    return await client.put(path, files={"file": ("receipt.jpg", content, "image/jpeg")}, **options)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_served_with_its_detected_type(
    kabul_manager, kabul_supervisor, path, image_format
):
    await put_receipt(kabul_manager, path, build_image(image_format))

    response = await kabul_supervisor.get(path)

    assert response.content == build_image(image_format)
    assert response.headers["content-type"] == f"image/{image_format.lower()}"


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", build_image("GIF"), build_image()[:60]],
    ids=["empty", "document", "gif", "truncated"],
)
async def test_other_content_is_refused(kabul_manager, path, content):
    assert get_error(await put_receipt(kabul_manager, path, content)) == (422, "unsupported_image")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_photo_size_is_limited(kabul_manager, path, extra_bytes, expected_status):
    content = build_image().ljust(LIMITS.photo_bytes + extra_bytes, b"\0")

    assert (await put_receipt(kabul_manager, path, content)).status_code == expected_status


async def test_other_branch_cannot_read_the_photo(kabul_manager, herat_manager, path):
    (await put_receipt(kabul_manager, path, build_image())).raise_for_status()

    assert get_error(await herat_manager.get(path)) == (404, "not_found")


async def test_removed_photo_is_no_longer_served(kabul_manager, path):
    assert (await put_receipt(kabul_manager, path, build_image())).json()["hasReceipt"]

    assert not (await kabul_manager.delete(path)).json()["hasReceipt"]
    assert get_error(await kabul_manager.get(path)) == (404, "not_found")


async def test_locked_expense_takes_a_first_photo_but_no_replacement(kabul_manager, locked_expense):
    path = f"/expenses/{locked_expense.id}/receipt"
    assert (await put_receipt(kabul_manager, path, build_image())).status_code == 200

    response = await put_receipt(kabul_manager, path, build_image(color="black"))

    assert get_error(response) == (422, "expense_locked")


async def test_replacement_queued_on_the_creation_day_is_accepted(kabul_manager, locked_expense):
    path = f"/expenses/{locked_expense.id}/receipt"
    await put_receipt(kabul_manager, path, build_image())

    form = {"at": locked_expense.created_at.isoformat()}
    await put_receipt(kabul_manager, path, build_image(color="black"), data=form)

    assert (await kabul_manager.get(path)).content == build_image(color="black")


async def test_retried_upload_is_replayed(kabul_manager, locked_expense):
    path, headers = f"/expenses/{locked_expense.id}/receipt", {"Idempotency-Key": "r1"}

    responses = [
        await put_receipt(kabul_manager, path, build_image(), headers=headers) for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [200, 200]
