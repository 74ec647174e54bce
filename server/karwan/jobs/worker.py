"""The Celery application: `celery -A karwan.jobs.worker worker --beat`.

Every task reads its work from PostgreSQL and is safe to repeat, so Redis holds nothing of value.
"""

import asyncio
from collections.abc import Awaitable, Callable

from celery import Celery, signals
from celery.schedules import crontab
from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncEngine

from karwan.database import open_engine
from karwan.dates import KABUL
from karwan.jobs.daily_summary import queue_daily_summaries
from karwan.jobs.pruning import prune_expired_rows
from karwan.logs import configure_logging
from karwan.mail.delivery import send_queued_mail
from karwan.mail.settings import MailSettings


class WorkerSettings(MailSettings):
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "karwan:"
    mail_interval_seconds: float = Field(default=30, gt=0)


settings = WorkerSettings()

app = Celery("karwan", broker=settings.redis_url)
app.conf.update(
    timezone=KABUL.key,
    task_ignore_result=True,
    broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    worker_concurrency=2,
    worker_enable_remote_control=False,
    # The default scheduler writes a state file, which repeatable tasks do not need.
    beat_scheduler="celery.beat:Scheduler",
)


@signals.setup_logging.connect
def configure_worker_logging(**arguments: object) -> None:
    configure_logging(settings.log_level)


def run_job(job: Callable[[AsyncEngine], Awaitable[None]]) -> None:
    async def run_with_engine() -> None:
        # asyncpg connections belong to one event loop, so each run has its own engine.
        async with open_engine(settings) as engine:
            await job(engine)

    asyncio.run(run_with_engine())


@app.task
def send_mail() -> None:
    run_job(lambda engine: send_queued_mail(engine, settings))


@app.task
def queue_summaries() -> None:
    run_job(queue_daily_summaries)


@app.task
def prune_rows() -> None:
    run_job(prune_expired_rows)


app.conf.beat_schedule = {
    "send-mail": {"task": send_mail.name, "schedule": settings.mail_interval_seconds},
    # The first run of a day queues the mail; later ones make up for a worker that was down.
    "queue-summaries": {"task": queue_summaries.name, "schedule": crontab(minute=0, hour="6-23")},
    "prune-rows": {"task": prune_rows.name, "schedule": crontab(minute=0, hour=3)},
}
