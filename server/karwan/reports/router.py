from typing import Annotated

from fastapi import Response
from fastapi.responses import StreamingResponse

from karwan.auth.actor import Actor
from karwan.auth.dependencies import BranchQuery, BranchScope, get_branch_scope, require_permission
from karwan.database import Engine, Session
from karwan.dates import DateRange, ReportRange
from karwan.reports import exports, service
from karwan.reports.schemas import BranchComparisonResponse, DashboardResponse, ReportResponse
from karwan.routing import create_router
from karwan.rules import Language, Permission

router = create_router("reports")

CSV_MEDIA_TYPE = "text/csv"
CSV_CONTENT = {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}
VIEW_REPORTS = require_permission(Permission.VIEW_REPORTS)
ReportViewer = Annotated[Actor, VIEW_REPORTS]
DashboardViewer = Annotated[Actor, require_permission(Permission.VIEW_DASHBOARD)]


def build_download_headers(name: str, date_range: DateRange) -> dict[str, str]:
    file_name = f"karwan-{name}-{date_range.first_day}-{date_range.last_day}.csv"
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


@router.get("/dashboard")
async def get_dashboard(
    session: Session, actor: DashboardViewer, date_range: ReportRange, branch_id: BranchQuery = None
) -> DashboardResponse:
    """Open statuses are current counts, and `days` ends today; the rest follows the range."""
    # A direct call: as a dependency, it would make FastAPI walk the token's dependencies again.
    scope = await get_branch_scope(session, actor, branch_id)
    return await service.load_dashboard(session, scope, date_range)


@router.get("/reports", dependencies=[VIEW_REPORTS])
async def get_report(
    session: Session, branch_id: BranchScope, date_range: ReportRange
) -> ReportResponse:
    """A final shipment counts on the day it closed, and an open one on the day it was booked."""
    return await service.load_report(session, branch_id, date_range)


@router.get("/reports/branches", dependencies=[require_permission(Permission.VIEW_ALL_BRANCHES)])
async def compare_branches(session: Session, date_range: ReportRange) -> BranchComparisonResponse:
    return await service.compare_branches(session, date_range)


@router.get("/reports/summary.csv", response_class=Response, responses={200: CSV_CONTENT})
async def export_summary(
    session: Session,
    actor: ReportViewer,
    branch_id: BranchScope,
    date_range: ReportRange,
    language: Language | None = None,
) -> Response:
    """`language` defaults to the user's."""
    branches = await service.load_branches(session, branch_id)
    report = await service.load_report(session, branch_id, date_range)
    return Response(
        exports.format_summary(
            report, branches[0] if branch_id else None, language or actor.language
        ),
        media_type=CSV_MEDIA_TYPE,
        headers=build_download_headers("summary", date_range),
    )


@router.get("/reports/payments.csv", response_class=Response, responses={200: CSV_CONTENT})
async def export_payments(
    session: Session,
    engine: Engine,
    actor: ReportViewer,
    branch_id: BranchScope,
    date_range: ReportRange,
    language: Language | None = None,
) -> StreamingResponse:
    """`language` defaults to the user's."""
    branches = await service.load_branches(session, branch_id)
    return StreamingResponse(
        exports.stream_payments(engine, branches, date_range, language or actor.language),
        media_type=CSV_MEDIA_TYPE,
        headers=build_download_headers("payments", date_range),
    )
