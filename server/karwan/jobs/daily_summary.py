from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncEngine

from karwan.database import open_transaction
from karwan.dates import DateRange, get_today
from karwan.mail.service import MailTemplate, queue_mail
from karwan.reports.service import compare_branches, load_report
from karwan.rules import Role


async def queue_daily_summaries(engine: AsyncEngine) -> None:
    """Queue yesterday's figures for each branch's managers, once per day and manager."""
    day = get_today() - timedelta(days=1)
    date_range = DateRange(day, day)
    async with open_transaction(engine) as session:
        comparison = await compare_branches(session, date_range)
        for figures in comparison.items:
            report = await load_report(session, figures.branch_id, date_range)
            await queue_mail(
                session,
                template=MailTemplate.DAILY_SUMMARY,
                branch_id=figures.branch_id,
                roles=[Role.MANAGER],
                context={
                    "date": day.isoformat(),
                    "booked": figures.booked,
                    "delivered": figures.delivered,
                    "shipping_revenue": report.revenue.shipping,
                    "item_revenue": report.revenue.item,
                    "revenue": report.revenue.total,
                    "expenses": report.expenses.total,
                    "net": report.net,
                },
                deduplication_key=f"{MailTemplate.DAILY_SUMMARY}:{day}",
            )
