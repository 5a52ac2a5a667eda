from typing import Annotated

from fastapi import APIRouter, Depends, Response

from wardiya.api.dependencies import AnyUser, Context, Dispatcher, Driver, Paging, Session
from wardiya.core.clock import get_now
from wardiya.core.pagination import Page
from wardiya.dues import accounts, listing
from wardiya.dues.export import build_file_name, export_dues
from wardiya.dues.filters import build_due_conditions
from wardiya.dues.history import list_account_events
from wardiya.dues.reminders import remind_vehicle_driver
from wardiya.dues.schemas import (
    AccountCorrectionCreate,
    AccountEventResponse,
    AccountKey,
    AccountResponse,
    AccountSummaryResponse,
    DueFilter,
    DueResponse,
    DuesSummaryResponse,
    EmailResponse,
    PauseUpdate,
    RecentAccountsResponse,
    ReminderCreate,
    ReminderResponse,
)
from wardiya.dues.summary import summarize_dues
from wardiya.dues.summary_email import send_summary_email

router = APIRouter(tags=["dues"])

Filter = Annotated[DueFilter, Depends()]


@router.get("/dues")
async def list_dues(
    session: Session, principal: AnyUser, due_filter: Filter, page: Paging
) -> Page[DueResponse]:
    """Pending post-paid fares, oldest first. A driver gets their own and their vehicle's."""
    return await listing.list_dues(session, principal, due_filter, page)


@router.get("/dues/recent-accounts")
async def list_recent_accounts(session: Session, principal: Driver) -> RecentAccountsResponse:
    account_refs = await listing.list_recent_account_refs(session, principal)
    return RecentAccountsResponse(account_refs=account_refs)


@router.get("/dues/summary")
async def get_dues_summary(session: Session, _: Dispatcher) -> DuesSummaryResponse:
    return await summarize_dues(session)


@router.get(
    "/dues/export.csv", response_class=Response, responses={200: {"content": {"text/csv": {}}}}
)
async def export_dues_csv(
    context: Context, session: Session, principal: Dispatcher, due_filter: Filter
) -> Response:
    now, time_zone = get_now(), context.settings.agency_time_zone
    conditions = await build_due_conditions(session, principal, due_filter, now)
    return Response(
        await export_dues(session, conditions, now, time_zone),
        media_type="text/csv",
        headers={"Content-Disposition": f"attachment; filename={build_file_name(now, time_zone)}"},
    )


@router.post("/dues/emails", status_code=201)
async def send_dues_email(
    context: Context, session: Session, principal: Dispatcher
) -> EmailResponse:
    return EmailResponse(recipient=await send_summary_email(context, session, principal.id))


@router.post("/dues/reminders", status_code=201)
async def create_due_reminder(
    session: Session, principal: Dispatcher, body: ReminderCreate
) -> ReminderResponse:
    return await remind_vehicle_driver(session, principal, body)


@router.post("/dues/account-corrections", status_code=204)
async def correct_due_account(
    session: Session, principal: Dispatcher, body: AccountCorrectionCreate
) -> None:
    await accounts.correct_account(session, principal, body)


@router.get("/dues/accounts")
async def list_due_accounts(
    session: Session, principal: Dispatcher, due_filter: Filter, page: Paging
) -> Page[AccountSummaryResponse]:
    """Accounts, ordered by their oldest due that matches the filter."""
    return await listing.list_accounts(session, principal, due_filter, page)


@router.get("/dues/accounts/{account}")
async def get_due_account(session: Session, _: Dispatcher, account: AccountKey) -> AccountResponse:
    return await accounts.fetch_account(session, account)


@router.get("/dues/accounts/{account}/history")
async def list_account_history(
    session: Session, _: Dispatcher, account: AccountKey, page: Paging
) -> Page[AccountEventResponse]:
    return await list_account_events(session, account, page)


@router.put("/dues/accounts/{account}/pause", status_code=204)
async def pause_account_reminders(
    context: Context,
    session: Session,
    principal: Dispatcher,
    account: AccountKey,
    body: PauseUpdate,
) -> None:
    time_zone = context.settings.agency_time_zone
    await accounts.pause_reminders(session, principal, account, body, time_zone)


@router.delete("/dues/accounts/{account}/pause", status_code=204)
async def resume_account_reminders(
    session: Session, principal: Dispatcher, account: AccountKey
) -> None:
    await accounts.resume_reminders(session, principal, account)
