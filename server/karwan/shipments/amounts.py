from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.payments.models import Payment, PaymentKind, PaymentState
from karwan.shipments.locking import LockedShipment
from karwan.shipments.models import Payer
from karwan.statements import match_ids


@dataclass(frozen=True)
class AmountsDue:
    item: int
    shipping: int
    receiver: int


def calculate_amounts_due(
    *, item_value: int, shipping_charge: int, payer: Payer, paid: Mapping[PaymentKind, int]
) -> AmountsDue:
    item = max(item_value - paid.get(PaymentKind.ITEM, 0), 0)
    shipping = max(shipping_charge - paid.get(PaymentKind.SHIPPING, 0), 0)
    return AmountsDue(item, shipping, receiver=item + (shipping if payer is Payer.RECEIVER else 0))


async def load_amounts_due(
    session: AsyncSession, shipments: Sequence[LockedShipment]
) -> dict[UUID, AmountsDue]:
    # A separate statement: the one that waited for the lock has a snapshot from before the wait.
    payments = await session.execute(
        select(Payment.shipment_id, Payment.kind, Payment.amount).where(
            match_ids(Payment.shipment_id, (shipment.id for shipment in shipments)),
            Payment.state == PaymentState.RECORDED,
        )
    )
    paid: defaultdict[UUID, Counter[PaymentKind]] = defaultdict(Counter)
    for shipment_id, kind, amount in payments:
        paid[shipment_id][kind] += amount
    return {
        shipment.id: calculate_amounts_due(
            item_value=shipment.item_value,
            shipping_charge=shipment.shipping_charge,
            payer=shipment.payer,
            paid=paid[shipment.id],
        )
        for shipment in shipments
    }
