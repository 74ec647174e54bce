from sqlalchemy import ARRAY, Uuid, func, select

from karwan.batches.models import Batch
from karwan.batches.schemas import BatchResponse
from karwan.json_rows import select_response_fields
from karwan.shipments.models import Shipment

SHIPMENT_IDS = (
    select(Shipment.id)
    .where(Shipment.batch_id == Batch.id)
    .order_by(Shipment.code)
    .correlate(Batch)
)

# Rows with the fields of BatchResponse.
BATCH_ROWS = select(
    *Batch.__table__.columns,
    func.array(SHIPMENT_IDS.scalar_subquery(), type_=ARRAY(Uuid)).label("shipment_ids"),
)
# The enclosing batch as a list item.
BATCH_DOCUMENT = select_response_fields(BATCH_ROWS, BatchResponse).correlate(Batch).lateral()
