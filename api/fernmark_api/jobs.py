"""Periodic cleanup. Every instance schedules each job, and an advisory lock admits one."""

from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from fernmark_api.account.service import purge_deleted_accounts
from fernmark_api.auth.service import purge_expired_records
from fernmark_api.backup.cleanup import purge_unreferenced_media
from fernmark_api.context import Context
from fernmark_api.database import try_advisory_lock

Job = Callable[[Context], Awaitable[None]]

CRON_MINUTE_BY_JOB: dict[Job, str] = {
    purge_expired_records: "*/10",
    purge_deleted_accounts: "*/5",
    purge_unreferenced_media: "17",
}


async def run_exclusive_job(context: Context, job: Job) -> None:
    """Run `job`, unless another instance is running it."""
    async with context.database.begin() as transaction:
        if await try_advisory_lock(transaction, f"job:{job.__name__}"):
            await job(context)


@contextmanager
def schedule_jobs(context: Context) -> Iterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, minute in CRON_MINUTE_BY_JOB.items():
        scheduler.add_job(
            run_exclusive_job, "cron", [context, job], name=job.__name__, minute=minute
        )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
