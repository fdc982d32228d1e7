"""The Celery entry point: `celery --app=mortise.worker:celery_app worker --beat`."""

from mortise.app import create_app
from mortise.jobs.scheduler import create_celery_app

celery_app = create_celery_app(create_app())
