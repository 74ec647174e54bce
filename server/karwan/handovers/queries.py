from sqlalchemy import select

from karwan.handovers.models import Handover
from karwan.users.queries import select_user_name

# Rows with the fields of HandoverResponse.
HANDOVER_ROWS = select(
    *Handover.__table__.columns,
    (Handover.counted - Handover.expected).label("difference"),
    select_user_name(Handover.driver_id).label("driver_name"),
    select_user_name(Handover.received_by).label("received_by_name"),
)
