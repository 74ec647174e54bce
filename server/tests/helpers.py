from sqlalchemy import select

from karwan.notifications.models import Notification


def get_error(response) -> tuple[int, str]:
    return response.status_code, response.json().get("code")


def list_ids(records) -> list[str]:
    """The ids of JSON records or of models, as strings."""
    return [record["id"] if isinstance(record, dict) else str(record.id) for record in records]


async def set_status(client, shipment, to, **fields):
    body = {"to": to, "version": shipment.version, **fields}
    return await client.post(f"/shipments/{shipment.id}/status", json=body)


async def set_statuses(client, shipments, to, **fields):
    items = [{"id": str(shipment.id), "version": shipment.version} for shipment in shipments]
    return await client.post("/shipments/bulk-status", json={"items": items, "to": to, **fields})


async def list_notifications(factory, user) -> list[Notification]:
    result = await factory.execute(select(Notification).where(Notification.user_id == user.id))
    return list(result.scalars())
