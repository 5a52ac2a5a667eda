from fastapi import APIRouter

from dev_server.databases import delete_all_rows
from dev_server.seed import seed_database
from dev_server.seed.logins import ensure_login
from wardiya.api.dependencies import Context, Session
from wardiya.core.jobs import run_job
from wardiya.scheduler import JOBS
from wardiya.users.models import Role

router = APIRouter()


@router.post("/reset", status_code=204)
async def reset_database(session: Session) -> None:
    """Leave an empty database with one dispatcher."""
    await delete_all_rows(session)
    await ensure_login(session, "dispatcher", Role.DISPATCHER)


@router.post("/seed", status_code=204)
async def add_demo_data(context: Context) -> None:
    await seed_database(context)


@router.post("/jobs/{name}", status_code=204)
async def run_named_job(context: Context, name: str) -> None:
    await run_job(context, JOBS[name])
