"""Reading the threads between drivers and dispatch."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from wardiya.core.database import load_entity
from wardiya.core.errors import ForbiddenError, NotFoundError
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.messages.models import Message, MessageReceipt
from wardiya.messages.schemas import (
    MessageContent,
    MessageResponse,
    PendingMessagesResponse,
    ThreadResponse,
)
from wardiya.users.models import Principal, Role, User
from wardiya.users.schemas import UserResponse

MAX_PENDING_MESSAGE_COUNT = 50
CONTENT_OPTIONS = (joinedload(Message.sender, innerjoin=True), joinedload(Message.to_route))

_IS_UNREAD = MessageReceipt.read_at.is_(None)
_IS_UNACKNOWLEDGED = and_(MessageReceipt.requires_ack, MessageReceipt.ack_at.is_(None))
_SELECT_MESSAGES = select(Message, MessageReceipt.read_at, MessageReceipt.ack_at).options(
    *CONTENT_OPTIONS
)
_SELECT_WITH_RECEIPTS = _SELECT_MESSAGES.join(MessageReceipt)
# A broadcast has no single receipt, so its `read_at` and `ack_at` are NULL here.
_SELECT_FOR_DISPATCH = _SELECT_MESSAGES.outerjoin(
    MessageReceipt,
    and_(
        MessageReceipt.message_id == Message.id,
        MessageReceipt.driver_id == Message.thread_driver_id,
    ),
)


def _build_responses(rows: Sequence[Row[*tuple[Any, ...]]]) -> list[MessageResponse]:
    return [
        MessageResponse.model_validate(row.Message).model_copy(
            update={"read_at": row.read_at, "ack_at": row.ack_at}
        )
        for row in rows
    ]


def _select_thread(driver_id: UUID | None) -> Select[*tuple[Any, ...]]:
    if driver_id is None:
        return _SELECT_FOR_DISPATCH
    return _SELECT_WITH_RECEIPTS.where(MessageReceipt.driver_id == driver_id)


def resolve_thread_driver_id(principal: Principal, driver_id: UUID | None) -> UUID | None:
    """Return the driver whose thread `principal` asks for; None means all of dispatch's."""
    if principal.is_dispatcher:
        return driver_id
    if driver_id not in (None, principal.id):
        raise ForbiddenError(f"user_id={principal.id} may not access driver_id={driver_id}")
    return principal.id


def build_incoming_condition(principal: Principal) -> ColumnElement[bool]:
    """Match the receipts of the messages that `principal` is a reader of."""
    if principal.is_dispatcher:
        return MessageReceipt.is_from_driver.expression
    return and_(~MessageReceipt.is_from_driver, MessageReceipt.driver_id == principal.id)


async def fetch_message(
    session: AsyncSession, principal: Principal, message_id: UUID
) -> MessageResponse:
    statement = _select_thread(resolve_thread_driver_id(principal, None))
    rows = (await session.execute(statement.where(Message.id == message_id))).all()
    if not rows:
        await load_entity(session, Message, message_id)
        raise ForbiddenError(f"message_id={message_id} is not addressed to user_id={principal.id}")
    return _build_responses(rows)[0]


async def list_messages(
    session: AsyncSession, driver_id: UUID | None, page: PageRequest
) -> Page[MessageResponse]:
    sort_key = Message.seq if driver_id is None else MessageReceipt.message_seq
    rows, next_cursor = await fetch_page(
        session, _select_thread(driver_id), [sort_key], page, descending=True
    )
    return Page(items=_build_responses(rows), next_cursor=next_cursor)


async def fetch_pending_messages(
    session: AsyncSession, principal: Principal
) -> PendingMessagesResponse:
    is_pending = and_(build_incoming_condition(principal), or_(_IS_UNREAD, _IS_UNACKNOWLEDGED))
    counts = select(func.count().filter(_IS_UNREAD), func.count().filter(_IS_UNACKNOWLEDGED))
    statement = counts.add_columns(func.count()).where(is_pending)
    unread_count, unacknowledged_count, total_count = (await session.execute(statement)).one()
    # The receipts are limited first, so that only the listed messages are joined.
    listed = (
        select(MessageReceipt)
        .where(is_pending)
        .order_by(MessageReceipt.requires_ack.desc(), MessageReceipt.message_seq.desc())
        .limit(MAX_PENDING_MESSAGE_COUNT)
        .subquery()
    )
    rows = await session.execute(
        select(Message, listed.c.read_at, listed.c.ack_at)
        .join(listed, listed.c.message_id == Message.id)
        .options(*CONTENT_OPTIONS)
        .order_by(Message.seq)
    )
    return PendingMessagesResponse(
        unread_count=unread_count,
        unacknowledged_count=unacknowledged_count,
        total_count=total_count,
        messages=_build_responses(rows.all()),
    )


def _select_threads() -> Select[*tuple[Any, ...]]:
    """Each driver with the newest message that only they and dispatch share."""
    thread_message = aliased(Message)
    newest = (
        select(thread_message.seq)
        .where(thread_message.thread_driver_id == User.id)
        .order_by(thread_message.seq.desc())
        .limit(1)
        .lateral()
    )
    unread_count = (
        select(func.count())
        .where(MessageReceipt.driver_id == User.id, MessageReceipt.is_from_driver, _IS_UNREAD)
        .scalar_subquery()
    )
    return (
        select(User, Message, unread_count.label("unread_count"))
        .select_from(User)
        .outerjoin(newest, true())
        .outerjoin(Message, Message.seq == newest.c.seq)
        .options(joinedload(Message.sender), joinedload(Message.to_route))
        .where(User.role == Role.DRIVER)
    )


def _build_thread(row: Row[*tuple[Any, ...]]) -> ThreadResponse:
    return ThreadResponse(
        driver=UserResponse.model_validate(row.User),
        last_message=row.Message and MessageContent.model_validate(row.Message),
        unread_count=row.unread_count,
    )


async def fetch_thread(session: AsyncSession, driver_id: UUID) -> ThreadResponse:
    row = (await session.execute(_select_threads().where(User.id == driver_id))).first()
    if row is None:
        raise NotFoundError("Driver", driver_id)
    return _build_thread(row)


async def list_threads(session: AsyncSession, page: PageRequest) -> Page[ThreadResponse]:
    statement = _select_threads().where(Message.id.is_not(None))
    rows, next_cursor = await fetch_page(session, statement, [Message.seq], page, descending=True)
    return Page(items=[_build_thread(row) for row in rows], next_cursor=next_cursor)
