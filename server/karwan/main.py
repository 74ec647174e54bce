import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from karwan import health
from karwan.auth.router import router as auth_router
from karwan.batches.router import router as batches_router
from karwan.body_limit import BodyLimitMiddleware
from karwan.database import create_admission, create_engine, create_read_engine
from karwan.employees.router import router as employees_router
from karwan.error_handlers import add_error_handlers
from karwan.expenses.router import router as expenses_router
from karwan.handovers.router import router as handovers_router
from karwan.live.hub import LiveHub
from karwan.live.router import router as live_router
from karwan.logs import RequestLogMiddleware, configure_logging
from karwan.notifications.router import router as notifications_router
from karwan.payments.router import router as payments_router
from karwan.payouts.router import router as payouts_router
from karwan.reports.router import router as reports_router
from karwan.settings import Settings
from karwan.shipments.router import router as shipments_router
from karwan.sync.router import router as sync_router
from karwan.tracking.router import router as tracking_router
from karwan.wallet.router import router as wallet_router

# Starlette's default of 9 takes 50% more time to make a list page 3% smaller.
GZIP_LEVEL = 6

# A request is matched against each router in turn, so the busiest come first.
ROUTERS = [
    shipments_router,
    sync_router,
    reports_router,
    health.router,
    batches_router,
    employees_router,
    notifications_router,
    tracking_router,
    auth_router,
    live_router,
    payments_router,
    wallet_router,
    payouts_router,
    expenses_router,
    handovers_router,
]


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    # A full collection would otherwise pause a request to scan everything that imports created.
    gc.freeze()
    async with app.state.live_hub.run_listener():
        yield
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Karwan",
        version=version("karwan"),
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_engine(settings)
    app.state.read_engine = create_read_engine(app.state.engine)
    app.state.admission = create_admission(settings)
    app.state.live_hub = LiveHub(settings)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Retry-After", "X-Request-Id"],
        )
    app.add_middleware(RequestLogMiddleware)
    return app
