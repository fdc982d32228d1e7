"""The dev entry point. `python -m dev --help` lists its commands."""

import sys

try:
    # gevent must patch the standard library before any other module imports it.
    from gevent import monkey

    monkey.patch_all()

    from dev.commands import cli
except ModuleNotFoundError as error:
    sys.exit(f"The server's package {error.name!r} is missing. Run: poetry -C server install")

cli()
