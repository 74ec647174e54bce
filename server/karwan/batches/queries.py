from sqlalchemy import ARRAY, Uuid, func, select

from karwan.batches.models import Batch
from karwan.shipments.models import Shipment

SHIPMENT_IDS = select(Shipment.id).where(Shipment.batch_id == Batch.id).order_by(Shipment.code)

# Rows with the fields of BatchResponse.
BATCH_ROWS = select(
    *Batch.__table__.columns,
    func.array(SHIPMENT_IDS.scalar_subquery(), type_=ARRAY(Uuid)).label("shipment_ids"),
)
