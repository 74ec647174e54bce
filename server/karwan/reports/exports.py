from collections.abc import AsyncIterator, Iterator, Sequence
from typing import Any

from sqlalchemy import Row, case, select, tuple_
from sqlalchemy.ext.asyncio import AsyncEngine

from karwan.branches.models import Branch
from karwan.branches.translations import get_branch_name
from karwan.dates import KABUL, DateRange
from karwan.localization.catalog import load_catalog
from karwan.payments.models import Payment, PaymentKind, PaymentState
from karwan.reports.schemas import ReportResponse
from karwan.reports.spreadsheet import BYTE_ORDER_MARK, Cell, format_phone, format_rows
from karwan.rules import Language
from karwan.shipments.models import Payer, Shipment
from karwan.users.queries import select_user_name

CHUNK_ROW_COUNT = 1000
PAYMENT_COLUMNS = (
    "date",
    "time",
    "branch",
    "code",
    "kind",
    "method",
    "amount",
    "reference",
    "payer",
    "phone",
    "collected_by",
    "voided_amount",
    "void_reason",
)
IS_PAID_BY_SENDER = (Payment.kind == PaymentKind.SHIPPING) & (Shipment.payer == Payer.SENDER)
PAYMENT_EXPORT_ROWS = (
    select(
        Payment.id,
        Payment.at,
        Payment.kind,
        Payment.method,
        Payment.amount,
        Payment.reference,
        Payment.state,
        Payment.void_reason,
        Shipment.code,
        case((IS_PAID_BY_SENDER, Shipment.sender_name), else_=Shipment.receiver_name).label(
            "payer_name"
        ),
        case((IS_PAID_BY_SENDER, Shipment.sender_phone), else_=Shipment.receiver_phone).label(
            "payer_phone"
        ),
        select_user_name(Payment.collected_by).label("collected_by_name"),
    )
    .join(Shipment, Shipment.id == Payment.shipment_id)
    .order_by(Payment.at, Payment.id)
)


def load_labels(language: Language) -> dict[str, str]:
    catalog = load_catalog(language)
    return {**catalog["statuses"], **catalog["csv"]}


def build_summary_rows(
    report: ReportResponse, branch: Branch | None, language: Language
) -> Iterator[list[Cell]]:
    labels = load_labels(language)
    yield [
        labels["branch"],
        get_branch_name(branch, language) if branch else labels["all_branches"],
    ]
    yield [labels["from"], report.days[0].date.isoformat()]
    yield [labels["to"], report.days[-1].date.isoformat()]
    totals = {
        "shipping": report.revenue.shipping,
        "item": report.revenue.item,
        "revenue": report.revenue.total,
        "expenses": report.expenses.total,
        "net": report.net,
    }
    sections: list[tuple[str, str, dict[Any, int]]] = [
        ("totals", "amount", totals),
        ("category", "amount", report.expenses.by_category),
        ("status", "shipments", report.status_counts),
    ]
    for key_heading, value_heading, values in sections:
        yield []
        yield [labels[key_heading], labels[value_heading]]
        for key, value in values.items():
            yield [labels[key], value]
    yield []
    yield [labels[key] for key in ("date", "revenue", "expenses", "net")]
    for day in report.days:
        yield [day.date.isoformat(), day.revenue, day.expenses, day.revenue - day.expenses]


def format_summary(report: ReportResponse, branch: Branch | None, language: Language) -> str:
    return BYTE_ORDER_MARK + format_rows(build_summary_rows(report, branch, language))


def build_payment_row(
    payment: Row[*tuple[Any, ...]], branch_name: str, labels: dict[str, str]
) -> list[Cell]:
    """A voided amount has its own column, so the amount column adds up to the revenue."""
    collected_at = payment.at.astimezone(KABUL)
    is_voided = payment.state is PaymentState.VOIDED
    return [
        collected_at.date().isoformat(),
        collected_at.time().isoformat("minutes"),
        branch_name,
        payment.code,
        labels[payment.kind],
        labels[payment.method],
        0 if is_voided else payment.amount,
        payment.reference,
        payment.payer_name,
        format_phone(payment.payer_phone),
        payment.collected_by_name,
        payment.amount if is_voided else None,
        payment.void_reason,
    ]


async def fetch_payment_chunks(
    engine: AsyncEngine, branch: Branch, date_range: DateRange
) -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
    """Each chunk is its own query, so a slow download holds no database connection."""
    branch_rows = PAYMENT_EXPORT_ROWS.where(
        Payment.branch_id == branch.id, Payment.at < date_range.end
    )
    is_unread = Payment.at >= date_range.start
    while True:
        async with engine.connect() as connection:
            result = await connection.execute(branch_rows.where(is_unread).limit(CHUNK_ROW_COUNT))
        payments = result.all()
        yield payments
        if len(payments) < CHUNK_ROW_COUNT:
            return
        is_unread = tuple_(Payment.at, Payment.id) > (payments[-1].at, payments[-1].id)


async def stream_payments(
    engine: AsyncEngine, branches: Sequence[Branch], date_range: DateRange, language: Language
) -> AsyncIterator[str]:
    """Yield the payment rows branch by branch, oldest first."""
    labels = load_labels(language)
    yield BYTE_ORDER_MARK + format_rows([[labels[column] for column in PAYMENT_COLUMNS]])
    for branch in branches:
        branch_name = get_branch_name(branch, language)
        async for payments in fetch_payment_chunks(engine, branch, date_range):
            yield format_rows(
                build_payment_row(payment, branch_name, labels) for payment in payments
            )
