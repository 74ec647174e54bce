from sqlalchemy import select

from karwan.payments.models import Payment
from karwan.users.queries import select_user_name

# Rows with the fields of PaymentResponse.
PAYMENT_ROWS = select(
    *Payment.__table__.columns, select_user_name(Payment.collected_by).label("collected_by_name")
)
