"""post-paid fares - voided - settled + reversed = outstanding = sum of the buckets."""

from datetime import timedelta
from decimal import Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from tests.support.dues import fetch_items, post_due, post_reversal, run_reminder_job
from tests.support.factories import build_queued_payload
from wardiya.core.clock import get_now
from wardiya.dues.models import NotificationFare, SettlementFare, SettlementReversal
from wardiya.fares.models import IS_DUE, Fare, FareMethod
from wardiya.notifications.models import Notification

ACCOUNT_REFS = st.sampled_from(["AC-1", "ac 1", "AC-2", "حساب ٣"])
INDEXES = st.integers(0, 5)
RECORD = st.tuples(
    st.just("record_fare"),
    ACCOUNT_REFS,
    st.decimals("0.01", "10000", places=2),
    st.integers(0, 40 * 24),
)
OPERATIONS = st.one_of(
    RECORD,
    st.tuples(st.just("settle_fares"), st.lists(INDEXES, min_size=1, max_size=2)),
    st.tuples(st.just("reverse_settlement"), INDEXES),
    st.tuples(st.just("void_fare"), INDEXES),
    st.tuples(st.just("correct_account"), INDEXES, ACCOUNT_REFS),
    st.tuples(st.just("advance_clock"), st.integers(0, 100)),
)


class Operations:
    """Sends each operation, valid or not. An index counts back from the newest record."""

    def __init__(self, context, clock, trip, driver_client, dispatcher_client):
        self.context, self.clock, self.trip = context, clock, trip
        self.driver_client, self.client = driver_client, dispatcher_client
        self.fare_ids, self.settlement_ids = [], []

    def get_fare_id(self, index):
        return self.fare_ids[index % len(self.fare_ids)]

    async def post_write(self, path, **fields):
        response = await self.client.post(path, json=build_queued_payload(**fields))
        assert response.is_success or response.status_code == 409
        return response

    async def record_fare(self, account_ref, amount, age_hours):
        recorded_at = get_now() - timedelta(hours=age_hours)
        response = await post_due(
            self.driver_client, self.trip, account_ref, str(amount), recorded_at=recorded_at
        )
        self.fare_ids.insert(0, response.json()["id"])

    async def settle_fares(self, indexes):
        fare_ids = [self.get_fare_id(index) for index in indexes]
        response = await self.post_write("/settlements", fareIds=fare_ids)
        if response.is_success:
            self.settlement_ids.insert(0, response.json()["id"])

    async def reverse_settlement(self, index):
        if self.settlement_ids:
            await post_reversal(self.client, self.settlement_ids[index % len(self.settlement_ids)])

    async def void_fare(self, index):
        await self.post_write("/fare-voids", fareId=self.get_fare_id(index), reason="Mistake")

    async def correct_account(self, index, account_ref):
        await self.post_write(
            "/dues/account-corrections", fareIds=[self.get_fare_id(index)], accountRef=account_ref
        )

    async def advance_clock(self, hour_count):
        self.clock.shift(timedelta(hours=hour_count))
        await run_reminder_job(self.context)


async def calculate_ledger_balance(session):
    total = select(func.coalesce(func.sum(Fare.amount), 0))
    postpaid = total.where(Fare.method == FareMethod.POSTPAID)
    voided = postpaid.where(Fare.voided_at.is_not(None))
    settled = total.join_from(Fare, SettlementFare)
    reversed_total = settled.join(
        SettlementReversal, SettlementReversal.settlement_id == SettlementFare.settlement_id
    )
    return (
        await session.scalar(postpaid)
        - await session.scalar(voided)
        - await session.scalar(settled)
        + await session.scalar(reversed_total)
    )


async def count_wrong_notification_totals(session):
    due_total = (
        select(func.coalesce(func.sum(Fare.amount), 0))
        .join_from(NotificationFare, Fare)
        .where(NotificationFare.notification_id == Notification.id, IS_DUE)
        .scalar_subquery()
    )
    return await session.scalar(
        select(func.count(Notification.id)).where(
            Notification.withdrawn_at.is_(None), Notification.total_amount != due_total
        )
    )


def sum_amounts(items):
    return sum(Decimal(item["amount"]) for item in items)


# The examples share one database. The invariant holds after any history, so they may accumulate.
@settings(
    max_examples=15,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(first_record=RECORD, steps=st.lists(OPERATIONS, min_size=8, max_size=16))
async def test_every_total_equals_the_ledger_after_any_operations(
    context, clock, past_trip, driver_client, dispatcher_client, first_record, steps
):
    operations = Operations(context, clock, past_trip, driver_client, dispatcher_client)

    for name, *arguments in [first_record, *steps]:
        await getattr(operations, name)(*arguments)

    summary = (await dispatcher_client.get("/dues/summary")).json()
    async with context.database.begin_transaction() as session:
        balance = await calculate_ledger_balance(session)
        assert await count_wrong_notification_totals(session) == 0
    assert Decimal(summary["outstanding"]["amount"]) == balance
    assert sum_amounts(summary["buckets"]) == balance
    assert sum_amounts(await fetch_items(dispatcher_client, "/dues/accounts")) == balance
