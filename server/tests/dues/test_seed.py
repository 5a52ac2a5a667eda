from dev_server.seed.dues import seed_dues
from dev_server.seed.logins import seed_logins
from dev_server.seed.routes import seed_routes
from wardiya.dues.summary import summarize_dues


async def test_seed_puts_dues_in_every_bucket(context):
    async with context.database.begin_transaction() as session:
        users = await seed_logins(session)
    await seed_routes(context, users)

    await seed_dues(context, users)

    async with context.database.begin_transaction() as session:
        summary = await summarize_dues(session)
    assert [total.fare_count > 0 for total in summary.buckets] == [True] * 5
