"""Fills an empty, migrated database (DATABASE_URL) with 30 days of demo data."""

import asyncio

from clock import Clock
from dataset import Dataset
from finance import add_expenses, add_handovers, add_payouts
from history import add_history
from offices import PASSWORD, add_administrator, add_offices
from sqlalchemy import select

from karwan.auth.passwords import hash_password
from karwan.branches.models import Branch
from karwan.database import open_engine, open_transaction
from karwan.dates import get_now
from karwan.settings import DatabaseSettings

RANDOM_SEED = 1405


def build_dataset(password_hash: str) -> Dataset:
    dataset = Dataset(Clock(get_now()), RANDOM_SEED, password_hash)
    offices = add_offices(dataset)
    administrator = add_administrator(dataset)
    add_history(dataset, offices)
    for office in offices.values():
        if office.branch.last_shipment_number > 0:
            add_handovers(dataset, office)
            add_payouts(dataset, office, administrator)
            add_expenses(dataset, office)
    return dataset


async def seed_database() -> None:
    settings = DatabaseSettings()
    async with open_engine(settings) as engine, open_transaction(engine) as session:
        if await session.scalar(select(Branch.id).limit(1)):
            return
        dataset = build_dataset(await hash_password(PASSWORD, settings))
        await dataset.insert_rows(session)
    print("Demo data created.")


if __name__ == "__main__":
    asyncio.run(seed_database())
