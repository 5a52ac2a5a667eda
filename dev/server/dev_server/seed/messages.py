"""A morning of messages and reports, written through the services and then backdated."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev_server.seed.logins import SeedUsers
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.schemas import QueuedBody
from wardiya.messages.models import Message, MessageKind, MessageReceipt
from wardiya.messages.receipts import acknowledge_message, mark_thread_read
from wardiya.messages.schemas import MessageCreate, MessageResponse, ThreadReadRequest
from wardiya.messages.sending import send_message
from wardiya.reports.models import ReportCategory
from wardiya.reports.schemas import ReportCreate, ReportReplyCreate
from wardiya.reports.service import create_report, reply_to_report, resolve_report
from wardiya.routes.models import Stop
from wardiya.shifts.models import Shift
from wardiya.trips.models import Trip, TripStatus
from wardiya.users.models import Principal, Role

# One driver in this many has not acknowledged the instruction to all drivers.
UNACKNOWLEDGED_INTERVAL = 4
FLEET_REPORTS = [
    (ReportCategory.BREAKDOWN, "Rear door will not close. Stopped safely in the bay.", 8),
    (ReportCategory.DELAY, "ازدحام شديد قبل الدوار، الحافلة متأخرة 10 دقائق تقريباً.", 3),
    (ReportCategory.PASSENGER_INCIDENT, "A passenger left a black suitcase on board.", 6),
]


def _build_principal(user_id: UUID, role: Role = Role.DRIVER) -> Principal:
    return Principal(user_id, role, session_id=uuid4())


def _build_queued_body(minutes_ago: int) -> QueuedBody:
    return QueuedBody(local_id=str(uuid4()), recorded_at=get_now() - timedelta(minutes=minutes_ago))


async def _send_past_message(
    session: AsyncSession, sender: Principal, minutes_ago: int, body: str, **fields: object
) -> MessageResponse:
    queued = _build_queued_body(minutes_ago)
    request = MessageCreate.model_validate({"local_id": queued.local_id, "body": body, **fields})
    message = await send_message(session, sender, request)
    await session.execute(
        update(Message).where(Message.id == message.id).values(sent_at=queued.recorded_at)
    )
    return message


async def _seed_resolved_report(
    session: AsyncSession, dispatcher: Principal, driver: Principal
) -> None:
    report = ReportCreate(
        **_build_queued_body(25 * 60).model_dump(),
        category=ReportCategory.OTHER,
        text="The card reader restarts every few minutes.",
    )
    report_id = await create_report(session, driver, report)
    reply = ReportReplyCreate(local_id=str(uuid4()), body="The workshop will replace it tonight.")
    await reply_to_report(session, dispatcher, report_id, reply)
    await resolve_report(session, dispatcher, report_id)
    replied_at = get_now() - timedelta(hours=24, minutes=54)
    await session.execute(
        update(Message).where(Message.report_id == report_id).values(sent_at=replied_at)
    )


async def _seed_threads(session: AsyncSession, dispatcher: Principal, users: SeedUsers) -> None:
    driver = _build_principal(users.driver.id)
    await _seed_resolved_report(session, dispatcher, driver)
    greeting = "Good morning. Your bus is fuelled and waiting in row B."
    await _send_past_message(session, dispatcher, 95, greeting, to_driver_id=driver.id)
    answer = await _send_past_message(session, driver, 94, "Thanks, on my way.")
    for reader in (driver, dispatcher):
        read = ThreadReadRequest(driver_id=driver.id, last_seq=answer.seq)
        await mark_thread_read(session, reader, read)

    warning = "Fog on the main roads. Keep your headlights on."
    fog = await _send_past_message(session, dispatcher, 80, warning, kind=MessageKind.INSTRUCTION)
    recipient_ids = await session.scalars(
        select(MessageReceipt.driver_id).where(MessageReceipt.message_id == fog.id)
    )
    for index, recipient_id in enumerate(recipient_ids.all(), start=1):
        if index % UNACKNOWLEDGED_INTERVAL or recipient_id == driver.id:
            ack = _build_queued_body(79 - index % 17)
            await acknowledge_message(session, _build_principal(recipient_id), fog.id, ack)

    question = "هل أبدأ الرحلة القادمة من الموقف B2 أم من المحطة؟"
    await _send_past_message(session, _build_principal(users.second_driver.id), 12, question)
    notice = "Your break after this trip is at bay 4."
    await _send_past_message(session, dispatcher, 5, notice, to_driver_id=driver.id)


async def _seed_open_reports(session: AsyncSession, users: SeedUsers) -> None:
    running_trips = await session.execute(
        select(Trip.id, Shift.driver_id, Stop.lat, Stop.lng)
        .join(Trip.shift)
        .join(Stop, Stop.route_version_id == Trip.route_version_id)
        .where(Trip.status == TripStatus.RUNNING, Shift.driver_id != users.driver.id, Stop.seq == 2)
    )
    for trip, (category, text, minutes_ago) in zip(running_trips, FLEET_REPORTS, strict=False):
        report = ReportCreate(
            **_build_queued_body(minutes_ago).model_dump(),
            category=category,
            text=text,
            trip_id=trip.id,
            lat=trip.lat,
            lng=trip.lng,
        )
        await create_report(session, _build_principal(trip.driver_id), report)


async def seed_messages(context: AppContext, users: SeedUsers) -> None:
    async with context.database.begin_transaction() as session:
        if await session.scalar(select(Message.id).limit(1)) is None:
            dispatcher = _build_principal(users.dispatcher.id, Role.DISPATCHER)
            await _seed_threads(session, dispatcher, users)
            await _seed_open_reports(session, users)
