"""The actions on one shipment. Each writes what the API writes for it."""

from datetime import datetime
from typing import Any

from dataset import Dataset
from offices import Office
from sample_values import BOOKING_NOTES, GOODS

from karwan.notifications.models import NotificationKind
from karwan.payments.models import Payment, PaymentKind, PaymentMethod, PaymentState
from karwan.rules import Role, Status
from karwan.shipments.models import EventKind, Payer, Shipment, StatusEvent
from karwan.shipments.search_key import build_shipment_search_key
from karwan.text import format_shipment_code
from karwan.users.models import User
from karwan.wallet.models import EntryReason, WalletEntry


class Timeline:
    """Books a shipment at `hour`. Later actions happen at the current value of `self.hour`."""

    def __init__(self, dataset: Dataset, origin: Office, destination: Office, hour: float) -> None:
        self.dataset = dataset
        self.origin = origin
        self.destination = destination
        self.hour = hour
        self.clerk = dataset.random.choice(origin.clerks)
        self.shipment = dataset.add_row(self.build_shipment())
        self.add_event(EventKind.STATUS, self.clerk, to_status=Status.PENDING)

    @property
    def timestamp(self) -> datetime:
        return self.dataset.clock.get_timestamp(self.hour)

    def build_shipment(self) -> Shipment:
        random = self.dataset.random
        branch = self.origin.branch
        branch.last_shipment_number += 1
        code = format_shipment_code(branch.code, branch.last_shipment_number)
        sender = random.choice(self.origin.customers)
        receiver = random.choice([other for other in self.destination.customers if other != sender])
        description, piece_weight, typical_value = random.choice(GOODS)
        pieces = random.choice((1, 1, 1, 2, 2, 3, 5))
        weight = round(piece_weight * pieces * random.uniform(0.7, 1.3), 1)
        shipment_id, tracking_token = self.dataset.create_id(), self.dataset.create_id()
        item_value = round(int(typical_value * random.uniform(0.6, 1.2)), -2)
        is_cash_on_delivery = random.random() < 0.4
        return Shipment(
            id=shipment_id,
            code=code,
            tracking_token=tracking_token,
            origin_branch_id=branch.id,
            dest_branch_id=self.destination.branch.id,
            sender_name=sender.name,
            sender_phone=sender.phone,
            sender_city=branch.city,
            receiver_name=receiver.name,
            receiver_phone=receiver.phone,
            receiver_city=self.destination.branch.city,
            description=description,
            pieces=pieces,
            weight_kg=weight,
            item_value=item_value if is_cash_on_delivery else 0,
            shipping_charge=150 + round(int(weight * 18), -1),
            payer=Payer.SENDER if random.random() < 0.6 else Payer.RECEIVER,
            notes=random.choice(BOOKING_NOTES) if random.random() < 0.2 else "",
            status=Status.PENDING,
            status_at=self.timestamp,
            is_missing=False,
            created_by=self.clerk.id,
            created_at=self.timestamp,
            version=1,
            search_key=build_shipment_search_key(
                codes=[code],
                names=[sender.name, receiver.name],
                phones=[sender.phone, receiver.phone],
            ),
        )

    def add_event(self, kind: EventKind, actor: User, **values: Any) -> None:
        self.shipment.updated_at = self.timestamp
        self.dataset.add_row(
            StatusEvent(
                **{"assignee_id": self.shipment.assignee_id, **values},
                shipment_id=self.shipment.id,
                kind=kind,
                by_user_id=actor.id,
                at=self.timestamp,
                recorded_at=self.timestamp,
            )
        )

    def change_status(
        self, status: Status, actor: User, kind: EventKind = EventKind.STATUS, **values: Any
    ) -> None:
        self.add_event(kind, actor, from_status=self.shipment.status, to_status=status, **values)
        self.shipment.status = status
        self.shipment.status_at = self.timestamp
        self.shipment.version += 1

    def add_payment(self, kind: PaymentKind, collector: User) -> Payment:
        random = self.dataset.random
        is_online = random.random() < 0.2
        shipment = self.shipment
        payment = Payment(
            id=self.dataset.create_id(),
            shipment_id=shipment.id,
            branch_id=collector.branch_id,
            kind=kind,
            amount=shipment.item_value if kind is PaymentKind.ITEM else shipment.shipping_charge,
            method=PaymentMethod.ONLINE if is_online else PaymentMethod.CASH,
            reference=f"HP{random.randint(10_000_000, 99_999_999)}" if is_online else None,
            collected_by=collector.id,
            is_driver_cash=collector.role is Role.DRIVER and not is_online,
            state=PaymentState.RECORDED,
            at=self.timestamp,
            recorded_at=self.timestamp,
        )
        self.add_wallet_entry(payment, payment.amount, EntryReason.COLLECTION)
        return self.dataset.add_row(payment)

    def void_payment(self, payment: Payment, reason: str) -> None:
        payment.state = PaymentState.VOIDED
        payment.void_reason = reason
        payment.voided_by = self.origin.manager.id
        payment.voided_at = self.timestamp
        self.add_wallet_entry(payment, -payment.amount, EntryReason.ADJUSTMENT)

    def add_wallet_entry(self, payment: Payment, amount: int, reason: EntryReason) -> None:
        self.shipment.updated_at = self.timestamp
        self.dataset.add_row(
            WalletEntry(
                id=self.dataset.create_id(),
                branch_id=payment.branch_id,
                amount=amount,
                reason=reason,
                ref_id=payment.id,
                at=self.timestamp,
            )
        )

    def collect_from_receiver(self, collector: User) -> None:
        if self.shipment.item_value > 0:
            self.add_payment(PaymentKind.ITEM, collector)
        if self.shipment.payer is Payer.RECEIVER:
            self.add_payment(PaymentKind.SHIPPING, collector)

    def notify_office(self, office: Office, kind: NotificationKind, actor: User) -> None:
        self.dataset.notify_users(
            [clerk for clerk in office.clerks if clerk is not actor],
            kind,
            self.hour,
            actor=actor,
            target_type="shipment",
            target_id=self.shipment.id,
            count=1,
            code=self.shipment.code,
            status=self.shipment.status.value,
            branch_id=str(actor.branch_id),
        )
