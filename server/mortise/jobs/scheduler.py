"""The Celery app and its schedule.

Each job computes its work from PostgreSQL, so a missed or repeated run is harmless.
"""

from collections.abc import Callable
from datetime import timedelta
from functools import partial

from celery import Celery
from flask import Flask

from mortise.jobs.companies import run_for_each_company
from mortise.jobs.digests import send_digests
from mortise.jobs.expiry import delete_expired_records
from mortise.jobs.reminders import send_reminders


def create_celery_app(app: Flask) -> Celery:
    settings = app.config["SETTINGS"]
    celery_app = Celery("mortise", broker=settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )

    def schedule_job(name: str, job: Callable[[], None], interval: timedelta) -> None:
        @celery_app.task(name=name, shared=False)
        def run_job() -> None:
            with app.app_context():
                job()

        seconds = interval.total_seconds()
        celery_app.add_periodic_task(seconds, run_job.s(), expires=seconds)

    schedule_job(
        "send_reminders", partial(run_for_each_company, send_reminders), timedelta(minutes=5)
    )
    schedule_job("send_digests", partial(run_for_each_company, send_digests), timedelta(minutes=15))
    schedule_job("delete_expired_records", delete_expired_records, timedelta(hours=1))
    return celery_app
