import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import delete, select, update
from sqlalchemy.exc import DBAPIError

from karwan.branches.models import Branch
from karwan.dates import get_now
from karwan.models import metadata
from karwan.shipments.models import EventKind, StatusEvent
from karwan.wallet.models import WalletEntry


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), metadata)


async def test_migrations_match_the_models(engine):
    async with engine.connect() as connection:
        assert await connection.run_sync(find_schema_differences) == []


@pytest.mark.parametrize(
    "statement",
    [
        update(WalletEntry).values(amount=1),
        delete(WalletEntry),
        update(StatusEvent).values(note="changed"),
        delete(StatusEvent),
    ],
)
async def test_ledger_tables_are_append_only(factory, kabul_manager, create_shipment, statement):
    shipment = await create_shipment()
    user = kabul_manager.user
    await factory.create_payment(user, shipment, 100)
    await factory.save(
        StatusEvent(shipment_id=shipment.id, kind=EventKind.NOTE, by_user_id=user.id, at=get_now())
    )

    with pytest.raises(DBAPIError, match="append-only"):
        await factory.execute(statement)


async def test_wallet_balance_is_the_sum_of_entries(factory, kabul, kabul_manager, create_shipment):
    shipment = await create_shipment()

    await factory.create_payment(kabul_manager.user, shipment, 300)
    await factory.create_payment(kabul_manager.user, shipment, 200)

    result = await factory.execute(select(Branch.wallet_balance).where(Branch.id == kabul.id))
    assert result.scalar_one() == 500
