import asyncio

import psycopg
import pytest
from click.testing import CliRunner

from benchmarks.support.processes import HOST, find_free_port
from dev_server.databases import create_temporary_database
from tests.support.servers import build_environment
from wardiya.cli import main
from wardiya.commands import server
from wardiya.core.jobs import JobRun
from wardiya.core.migrations import is_schema_current
from wardiya.users.models import Role, User
from wardiya.users.passwords import verify_password


@pytest.fixture
def run_command(context, monkeypatch):
    # The command would replace the log handlers of pytest.
    monkeypatch.setattr(server, "configure_logging", lambda: None)

    async def run_command(*arguments, input_text=None, **environment):
        environment = build_environment(context.settings) | environment
        # The command starts an event loop of its own.
        return await asyncio.to_thread(CliRunner().invoke, main, arguments, input_text, environment)

    return run_command


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        yield database_url


async def create_dispatcher(run_command, staff_id, password="correct horse"):
    options = [f"--staff-id={staff_id}", "--name=Mariam", "--password-stdin"]
    return await run_command("create-dispatcher", *options, input_text=f"{password}\n")


def get_refusal(result):
    assert result.exit_code == 1
    return result.stderr


async def test_migrate_creates_the_schema(run_command, empty_database_url):
    await run_command("migrate", DATABASE_URL=empty_database_url)

    assert is_schema_current(empty_database_url)


async def test_migrate_accepts_a_current_database(run_command):
    assert (await run_command("migrate")).exit_code == 0


async def test_serve_refuses_a_database_that_is_not_migrated(run_command, empty_database_url):
    result = await run_command("serve", DATABASE_URL=empty_database_url)

    assert "Run: wardiya migrate" in get_refusal(result)


async def test_serve_refuses_several_workers_without_redis(run_command):
    assert "requires REDIS_URL" in get_refusal(await run_command("serve", "--workers=2"))


@pytest.mark.parametrize("option", ["--ssl-certfile", "--ssl-keyfile"])
async def test_serve_refuses_one_tls_file_without_the_other(run_command, option):
    assert "must be given together" in get_refusal(await run_command("serve", option, __file__))


async def test_serve_refuses_tls_files_that_are_not_pem(run_command):
    result = await run_command("serve", "--ssl-certfile", __file__, "--ssl-keyfile", __file__)

    assert "not a PEM certificate" in get_refusal(result)


@pytest.mark.parametrize(
    ("environment", "expected_message"),
    [
        ({"DATABASE_URL": None}, "DATABASE_URL: Field required"),
        ({"JWT_SECRET": None}, "JWT_SECRET: Field required"),
        ({"JWT_SECRET": "short"}, "JWT_SECRET: Value should have at least 32"),
        ({"REDIS_URL": "localhost"}, "REDIS_URL: String should match"),
        ({"AGENCY_TIME_ZONE": "Dubai"}, "AGENCY_TIME_ZONE: invalid timezone"),
        ({"FARE_PRESETS": "3,5"}, "must be JSON"),
        ({"SMTP_HOST": "localhost"}, "SMTP_HOST requires SMTP_FROM"),
        ({"SMTP_FROM": "wardiya@example.com"}, "SMTP_FROM requires SMTP_HOST"),
        ({"SMTP_PASSWORD": "secret"}, "SMTP_PASSWORD requires SMTP_USERNAME"),
    ],
)
async def test_bad_setting_is_named(run_command, environment, expected_message):
    assert expected_message in get_refusal(await run_command("migrate", **environment))


@pytest.mark.parametrize("name", ["migrate", "serve"])
async def test_unreachable_database_is_reported(run_command, name):
    result = await run_command(name, DATABASE_URL=f"postgresql://{HOST}:{find_free_port()}/absent")

    assert "DATABASE_URL is not usable" in get_refusal(result)


async def test_create_dispatcher_stores_the_role_and_password(run_command, factory):
    await create_dispatcher(run_command, "C-1")

    (user,) = await factory.fetch_rows(User, User.staff_id == "C-1")
    assert user.role is Role.DISPATCHER
    assert await verify_password("correct horse", user.password_hash)


async def test_create_dispatcher_refuses_a_staff_id_in_use(run_command, driver):
    assert driver.staff_id in get_refusal(await create_dispatcher(run_command, driver.staff_id))


async def test_create_dispatcher_refuses_a_short_password(run_command):
    result = await create_dispatcher(run_command, "C-2", password="short")

    assert "at least 8 characters" in get_refusal(result)


async def test_run_job_records_its_run(run_command, factory):
    await run_command("run-job", "mark-missed-shifts")

    assert [run.name for run in await factory.fetch_rows(JobRun)] == ["mark-missed-shifts"]
