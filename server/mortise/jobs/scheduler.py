"""The Celery app and its schedule.

Each job computes its work from PostgreSQL, so a missed or repeated run is harmless.
"""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask

from mortise.jobs.expiry import delete_expired_records

INTERVALS_BY_JOB: dict[Callable[[], None], timedelta] = {
    delete_expired_records: timedelta(hours=1),
}


def create_celery_app(app: Flask) -> Celery:
    settings = app.config["SETTINGS"]
    celery_app = Celery("mortise", broker=settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )
    for job, interval in INTERVALS_BY_JOB.items():
        task = celery_app.task(_bind_to_app(job, app), name=job.__name__, shared=False)
        celery_app.add_periodic_task(interval, task.s(), expires=interval.total_seconds())
    return celery_app


def _bind_to_app(job: Callable[[], None], app: Flask) -> Callable[[], None]:
    def run_job() -> None:
        with app.app_context():
            job()

    return run_job
