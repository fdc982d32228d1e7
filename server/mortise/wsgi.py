"""The production entry point: `gunicorn --worker-class gevent mortise.wsgi:app`."""

from mortise.app import create_app
from mortise.core.logs import configure_logging

configure_logging()
app = create_app()
