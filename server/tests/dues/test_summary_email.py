import asyncio
import email
import email.policy
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from aiosmtpd.smtp import SMTP
from fastapi_mail.errors import ConnectionErrors

from tests.support.dues import (
    create_due,
    fetch_history,
    fetch_notifications,
    put_pause,
    run_email_job,
    run_reminder_job,
)
from wardiya.core.errors import UnavailableError
from wardiya.core.mail import SmtpMailSender


@pytest.fixture
async def due(factory, past_trip):
    return await create_due(factory, past_trip, timedelta(days=2))


@pytest.fixture
def mail_outage(context, monkeypatch):
    async def refuse_connection(_):
        raise ConnectionErrors("Connection refused")

    monkeypatch.setattr(context.mail_sender, "send_message", refuse_connection)
    return monkeypatch


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"


@pytest.mark.parametrize(("minute", "expected_count"), [(119, 0), (120, 1)])
async def test_email_waits_for_six_in_the_agency_time_zone(
    context, clock, due, minute, expected_count
):
    clock.move_to(datetime(2027, 1, 13, tzinfo=UTC) + timedelta(minutes=minute))

    await run_email_job(context)

    assert len(context.mail_sender.messages) == expected_count


async def test_parallel_runs_send_one_email(context, due):
    await asyncio.gather(*(run_email_job(context) for _ in range(5)))

    assert len(context.mail_sender.messages) == 1


async def test_email_is_sent_again_the_next_day(context, clock, due):
    await run_email_job(context)
    clock.shift(timedelta(days=1))

    await run_email_job(context)

    assert len(context.mail_sender.messages) == 2


async def test_day_without_overdue_dues_at_the_first_run_has_no_email(
    context, clock, factory, past_trip
):
    await create_due(factory, past_trip, timedelta(hours=23))
    await run_email_job(context)
    clock.shift(timedelta(hours=2))

    await run_email_job(context)

    assert context.mail_sender.messages == []


async def test_paused_account_alone_causes_no_email(context, due, dispatcher_client):
    await put_pause(dispatcher_client)

    await run_email_job(context)

    assert context.mail_sender.messages == []


async def test_email_is_retried_after_an_outage(context, due, mail_outage):
    with pytest.raises(UnavailableError):
        await run_email_job(context)
    mail_outage.undo()

    await run_email_job(context)

    assert len(context.mail_sender.messages) == 1


async def test_notifications_proceed_during_an_outage(context, due, mail_outage, driver_client):
    await asyncio.gather(run_email_job(context), run_reminder_job(context), return_exceptions=True)

    assert len(await fetch_notifications(driver_client)) == 1


async def test_failed_email_is_reported_and_left_out_of_the_history(
    due, mail_outage, dispatcher_client
):
    response = await dispatcher_client.post("/dues/emails")

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
    assert await fetch_history(dispatcher_client) == []


async def test_email_on_demand_equals_the_daily_one(context, due, dispatcher_client):
    await run_email_job(context)

    await dispatcher_client.post("/dues/emails")

    daily, on_demand = context.mail_sender.messages
    assert (on_demand.subject, on_demand.body) == (daily.subject, daily.body)


async def test_history_keeps_only_the_latest_email(context, clock, due, dispatcher_client):
    await run_email_job(context)
    clock.shift(timedelta(days=1))
    await run_email_job(context)

    [event] = await fetch_history(dispatcher_client)

    assert (event["kind"], event["occurredAt"]) == ("emailed", "2027-01-13T05:00:00Z")


async def test_email_reaches_an_smtp_server_with_its_csv(context, factory, past_trip):
    await create_due(factory, past_trip, account_ref="شركة النور")
    handler = RecordingSmtpHandler()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    )
    smtp_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": server.sockets[0].getsockname()[1],
        "smtp_security": "none",
        "smtp_from": "wardiya@example.com",
    }
    mail_sender = SmtpMailSender(context.settings.model_copy(update=smtp_settings))

    async with server:
        await run_email_job(replace(context, mail_sender=mail_sender))

    [message] = handler.messages
    [attachment] = message.iter_attachments()
    assert message["Subject"] == "Overdue dues: AED 5.00 (1 fare)"
    assert attachment.get_filename() == "dues-2027-01-12.csv"
    assert "شركة النور" in attachment.get_payload(decode=True).decode("utf-8-sig")
