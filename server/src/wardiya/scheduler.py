from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wardiya.auth import jobs as auth_jobs
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.jobs import run_job
from wardiya.deletion import jobs as deletion_jobs
from wardiya.dues import jobs as dues_jobs
from wardiya.eta import jobs as eta_jobs
from wardiya.tracking import jobs as tracking_jobs
from wardiya.workflows import shift_jobs

JOBS = {
    job.name: job
    for module in (auth_jobs, shift_jobs, dues_jobs, deletion_jobs, tracking_jobs, eta_jobs)
    for job in module.JOBS
}


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(
        timezone="UTC", job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job in JOBS.values():
        scheduler.add_job(
            run_job,
            "interval",
            seconds=job.interval.total_seconds(),
            args=(context, job),
            name=job.name,
            next_run_time=get_now(),
        )
    return scheduler
