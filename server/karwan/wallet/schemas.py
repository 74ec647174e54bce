from datetime import datetime
from uuid import UUID

from karwan.payments.models import PaymentKind, PaymentMethod
from karwan.schemas import ResponseSchema
from karwan.wallet.models import EntryReason


class WalletResponse(ResponseSchema):
    balance: int
    available: int


class WalletEntryResponse(ResponseSchema):
    id: UUID
    branch_id: UUID
    amount: int
    reason: EntryReason
    ref_id: UUID
    at: datetime
    shipment_id: UUID | None
    shipment_code: str | None
    payment_kind: PaymentKind | None
    payment_method: PaymentMethod | None
