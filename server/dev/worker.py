"""Runs the Celery worker and its scheduler: `python -m dev.worker`."""

import os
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

    schedule_path = INSTANCE_DIRECTORY / "celerybeat-schedule"
    global_options = ["--app=mortise.worker:celery_app", "--quiet"]
    worker_options = ["--pool=solo", "--beat", f"--schedule={schedule_path}"]
    os.execv(
        sys.executable,
        [sys.executable, "-m", "celery", *global_options, "worker", *worker_options],
    )


if __name__ == "__main__":
    run_worker()
