import pytest
from sqlalchemy import select

from karwan.notifications.models import Device, Notification, NotificationKind
from karwan.sync.models import Change


@pytest.fixture
async def notification(factory, kabul_manager):
    return await factory.save(
        Notification(
            user_id=kabul_manager.user.id,
            kind=NotificationKind.SHIPMENTS_DELIVERED,
            params={"count": 2},
            target={"type": "shipments"},
        )
    )


async def mark_notification_read(factory, client, notification):
    """Return the stored read time."""
    await client.post("/notifications/read", json={"ids": [str(notification.id)]})
    return (await factory.execute(select(Notification.read_at))).scalar_one()


async def test_owner_marks_a_notification_read(factory, kabul_manager, notification):
    assert await mark_notification_read(factory, kabul_manager, notification) is not None


async def test_another_user_cannot_mark_a_notification_read(
    factory, kabul_supervisor, notification
):
    assert await mark_notification_read(factory, kabul_supervisor, notification) is None


async def test_second_read_keeps_the_first_time(factory, kabul_manager, notification):
    first_time = await mark_notification_read(factory, kabul_manager, notification)

    assert await mark_notification_read(factory, kabul_manager, notification) == first_time


async def test_read_state_is_appended_to_the_change_log(factory, kabul_manager, notification):
    await mark_notification_read(factory, kabul_manager, notification)

    assert (await factory.execute(select(Change.entity_id))).scalar_one() == notification.id


async def test_push_token_belongs_to_its_last_user(factory, kabul_manager, kabul_supervisor):
    for client in (kabul_manager, kabul_supervisor):
        await client.post("/devices", json={"token": "device-1", "platform": "android"})

    assert (await factory.execute(select(Device.user_id))).scalar_one() == kabul_supervisor.user.id
