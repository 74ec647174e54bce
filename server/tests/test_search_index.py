import pytest
from sqlalchemy import make_url, text

from karwan.database import open_engine
from karwan.shipments.search_index import MERGE_PENDING_LIST, merge_pending_list
from tests.helpers import set_status, set_statuses


@pytest.fixture(autouse=True)
async def disabled_autovacuum(factory):
    """Autovacuum also merges the pending list."""
    await factory.execute(text("ALTER TABLE shipments SET (autovacuum_enabled = false)"))
    yield
    await factory.execute(text("ALTER TABLE shipments RESET (autovacuum_enabled)"))


async def count_pending_pages(factory):
    return (await factory.execute(MERGE_PENDING_LIST)).scalar_one()


async def test_single_change_does_not_merge_the_pending_list(
    factory, kabul_manager, create_shipment
):
    await set_status(kabul_manager, await create_shipment(), "waiting")

    assert await count_pending_pages(factory) > 0


async def test_bulk_change_merges_the_pending_list(factory, kabul_manager, create_shipment):
    await set_statuses(kabul_manager, [await create_shipment()], "waiting")

    assert await count_pending_pages(factory) == 0


async def test_failed_merge_is_only_logged(app, settings, capsys):
    url = make_url(settings.database_url).set(database="karwan_test_absent")
    database_url = url.render_as_string(hide_password=False)

    async with open_engine(settings.model_copy(update={"database_url": database_url})) as engine:
        await merge_pending_list(engine)

    assert "search_index_merge_failed" in capsys.readouterr().out
