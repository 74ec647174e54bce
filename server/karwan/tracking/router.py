from typing import Annotated

from fastapi import APIRouter, Header, Request
from fastapi.responses import HTMLResponse

from karwan.auth import rate_limit
from karwan.database import Engine, is_transient_error, open_transaction
from karwan.errors import ApiError, ServiceUnavailableError
from karwan.routing import ERROR_DESCRIPTIONS
from karwan.rules import Language
from karwan.settings import AppSettings
from karwan.tracking.pages import render_error_page, render_shipment_page
from karwan.tracking.service import load_public_shipment

LANGUAGES_BY_SUBTAG = {
    "en": Language.ENGLISH,
    "fa": Language.DARI,
    "prs": Language.DARI,
    "ps": Language.PASHTO,
}

router = APIRouter(tags=["tracking"])


def choose_language(requested: str, accept_language: str) -> Language:
    """Browsers list Accept-Language in order of preference."""
    for tag in [requested, *accept_language.split(",")]:
        subtag = tag.partition(";")[0].partition("-")[0].strip().lower()
        if subtag in LANGUAGES_BY_SUBTAG:
            return LANGUAGES_BY_SUBTAG[subtag]
    return Language.ENGLISH


@router.get(
    "/track/{tracking_token}",
    response_class=HTMLResponse,
    responses={
        status_code: {"description": ERROR_DESCRIPTIONS[status_code], "content": {"text/html": {}}}
        for status_code in (404, 429, 503)
    },
)
async def get_tracking_page(
    request: Request,
    engine: Engine,
    settings: AppSettings,
    tracking_token: str,
    lang: str = "",
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    """The public page of a shipment. `lang` is en, fa-AF or ps, and defaults to the browser's."""
    language = choose_language(lang, accept_language)
    limit = rate_limit.build_tracking_limit(settings, rate_limit.get_client_address(request))
    try:
        async with open_transaction(engine) as session:
            await rate_limit.count_attempt(session, limit)
            # An unknown token must not roll the count back.
            await session.commit()
            shipment = await load_public_shipment(session, tracking_token, language)
    except ApiError as error:
        return render_error_page(error, language)
    except Exception as error:
        if not is_transient_error(error):
            raise
        return render_error_page(ServiceUnavailableError(), language)
    return render_shipment_page(shipment, language)
