from datetime import datetime

import pytest

from karwan.rules import Status
from karwan.shipments.models import Payer


@pytest.fixture
def set_time(monkeypatch):
    """Set the time from which the server derives today and clamps `at`."""
    return lambda timestamp: monkeypatch.setattr(
        "karwan.dates.get_now", lambda: datetime.fromisoformat(timestamp)
    )


@pytest.fixture
async def shipment(create_shipment, herat_driver):
    """Out for delivery in Herat; the receiver owes 500 for the item and 200 for shipping."""
    return await create_shipment(
        status=Status.OUT_FOR_DELIVERY,
        assignee_id=herat_driver.user.id,
        item_value=500,
        shipping_charge=200,
        payer=Payer.RECEIVER,
    )
