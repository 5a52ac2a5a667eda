"""Reading reports with their driver, bus, trip and replies."""

from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from wardiya.core.errors import ForbiddenError, NotFoundError
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.messages.models import Message
from wardiya.reports.models import Report, ReportStatus
from wardiya.reports.schemas import ReportResponse
from wardiya.users.models import Principal

_SELECT_REPORTS = (
    select(Report)
    .options(
        joinedload(Report.driver, innerjoin=True),
        joinedload(Report.resolved_by),
        joinedload(Report.trip),
        joinedload(Report.route),
        joinedload(Report.vehicle),
        selectinload(Report.replies).joinedload(Message.sender, innerjoin=True),
    )
    # A write in the same transaction leaves the report in the session without its relationships.
    .execution_options(populate_existing=True)
)


async def fetch_report(
    session: AsyncSession, principal: Principal, report_id: UUID
) -> ReportResponse:
    report = await session.scalar(_SELECT_REPORTS.where(Report.id == report_id))
    if report is None:
        raise NotFoundError("Report", report_id)
    if not principal.is_dispatcher and report.driver_id != principal.id:
        raise ForbiddenError(f"report_id={report_id} was not filed by user_id={principal.id}")
    return ReportResponse.model_validate(report)


async def list_reports(
    session: AsyncSession, principal: Principal, status: ReportStatus | None, page: PageRequest
) -> Page[ReportResponse]:
    statement = _SELECT_REPORTS
    sort_keys: list[SQLColumnExpression[Any]] = [Report.created_at, Report.id]
    if status is not None:
        statement = statement.where(Report.status == status)
    if principal.is_dispatcher:
        sort_keys.insert(0, Report.is_urgent)
    else:
        statement = statement.where(Report.driver_id == principal.id)
    rows, next_cursor = await fetch_page(session, statement, sort_keys, page, descending=True)
    items = [ReportResponse.model_validate(row.Report) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_open_reports(session: AsyncSession) -> int:
    statement = select(func.count()).where(Report.status == ReportStatus.OPEN)
    return (await session.scalars(statement)).one()
