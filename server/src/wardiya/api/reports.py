from uuid import UUID

from fastapi import APIRouter

from wardiya.api.dependencies import AnyUser, Dispatcher, Driver, Paging, Session
from wardiya.api.queued_write import QueuedWrite
from wardiya.core.pagination import Page
from wardiya.reports import queries, service
from wardiya.reports.models import ReportStatus
from wardiya.reports.schemas import (
    ReportCreate,
    ReportReplyCreate,
    ReportResponse,
    ReportSummaryResponse,
)

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
async def create_report(session: Session, principal: Driver, body: ReportCreate) -> ReportResponse:
    report_id = await service.create_report(session, principal, body)
    return await queries.fetch_report(session, principal, report_id)


@router.get("/reports")
async def list_reports(
    session: Session, principal: AnyUser, page: Paging, status: ReportStatus | None = None
) -> Page[ReportResponse]:
    """A driver's own reports, newest first. A dispatcher gets everyone's, urgent ones first."""
    return await queries.list_reports(session, principal, status, page)


@router.get("/reports/summary")
async def get_report_summary(session: Session, _: Dispatcher) -> ReportSummaryResponse:
    return ReportSummaryResponse(open_count=await queries.count_open_reports(session))


@router.get("/reports/{report_id}")
async def get_report(session: Session, principal: AnyUser, report_id: UUID) -> ReportResponse:
    return await queries.fetch_report(session, principal, report_id)


@router.post("/reports/{report_id}/replies", status_code=201)
async def reply_to_report(
    session: Session, principal: Dispatcher, report_id: UUID, body: ReportReplyCreate
) -> ReportResponse:
    await service.reply_to_report(session, principal, report_id, body)
    return await queries.fetch_report(session, principal, report_id)


@router.post("/reports/{report_id}/resolve")
async def resolve_report(
    session: Session, principal: Dispatcher, report_id: UUID
) -> ReportResponse:
    await service.resolve_report(session, principal, report_id)
    return await queries.fetch_report(session, principal, report_id)


QUEUED_WRITES = {"report.create": QueuedWrite(create_report, ReportCreate)}
