"""The Celery entry point: `celery --app=mortise.worker:celery_app worker --beat`."""

from celery.signals import setup_logging

from mortise.app import create_app
from mortise.core.logs import configure_logging
from mortise.jobs.scheduler import create_celery_app

setup_logging.connect(lambda loglevel, **_: configure_logging(loglevel), weak=False)
celery_app = create_celery_app(create_app())
