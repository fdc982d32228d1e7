"""Runs the Celery worker and its scheduler in one process: `python -m dev.worker`."""

import sys

from dev.environment import INSTANCE_DIRECTORY, apply_dev_defaults, is_redis_reachable


def run_worker() -> None:
    apply_dev_defaults()
    if not is_redis_reachable():
        print(
            "Redis is unreachable at REDIS_URL, so reminders and live updates are off. "
            "To enable them, run redis-server and restart.",
            file=sys.stderr,
        )
        return

    # This module reads the environment when it is imported.
    from mortise.worker import celery_app

    schedule_path = INSTANCE_DIRECTORY / "celerybeat-schedule"
    celery_app.worker_main(
        ["--quiet", "worker", "--beat", "--pool=solo", f"--schedule={schedule_path}"]
    )


if __name__ == "__main__":
    run_worker()
