from typing import Any

from fastapi.responses import HTMLResponse

from karwan.errors import ApiError
from karwan.localization.catalog import create_template_environment, load_catalog
from karwan.localization.formats import format_date_time
from karwan.rules import OPEN_STATUSES, Language, Status
from karwan.tracking.service import PublicShipment

# The URL is the only credential, so it must reach no index, cache or other site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
PROGRESS_STATUSES = (*OPEN_STATUSES, Status.DELIVERED)

templates = create_template_environment("karwan.tracking")
templates.filters["date_time"] = format_date_time


def render_page(template_name: str, language: Language, **values: Any) -> str:
    return templates.get_template(template_name).render(
        language=language,
        language_names={option: load_catalog(option)["language_name"] for option in Language},
        text=load_catalog(language),
        **values,
    )


def render_shipment_page(shipment: PublicShipment, language: Language) -> HTMLResponse:
    page = render_page("shipment.html", language, shipment=shipment, steps=PROGRESS_STATUSES)
    return HTMLResponse(page, headers=PAGE_HEADERS)


def render_error_page(error: ApiError, language: Language) -> HTMLResponse:
    page = render_page("error.html", language, error_code=error.code)
    return HTMLResponse(page, error.status_code, PAGE_HEADERS | error.headers)
