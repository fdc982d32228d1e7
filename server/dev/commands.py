"""The commands of the dev entry point."""

import logging
import os
import signal
import socket
import sys

import click
import flask_migrate
import gevent
from flask import Flask
from gevent.event import Event
from gevent.pywsgi import WSGIServer
from gevent.socket import wait_read

from dev.app import create_dev_app, load_demo_data_once
from dev.database import create_database_if_missing
from dev.environment import (
    apply_dev_defaults,
    get_database_url,
    is_redis_reachable,
    use_throwaway_environment,
)

DEFAULT_PORT = 8710


@click.group()
def cli() -> None:
    """Runs the server for development and tests."""


@cli.command("prepare")
def prepare_database() -> None:
    """Create and migrate the dev database, and load the demo data once."""
    apply_dev_defaults()
    create_database_if_missing(get_database_url())
    with create_dev_app().app_context():
        flask_migrate.upgrade()
        load_demo_data_once()


@cli.command("serve")
@click.option("--port", envvar="PORT", default=DEFAULT_PORT, show_default=True)
def serve_dev_database(port: int) -> None:
    """Serve the dev database to this computer and to phones on its network."""
    apply_dev_defaults()
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    # The worker warns once about a missing Redis; the socket server would do so on every retry.
    logging.getLogger("mortise.live").disabled = not is_redis_reachable()
    stop_event = _create_stop_event()
    _start_server(create_dev_app(), "0.0.0.0", port)
    stop_event.wait()


@cli.command("serve-throwaway")
@click.option("--demo-data", "with_demo_data", is_flag=True, help="Load the demo data.")
def serve_throwaway_database(with_demo_data: bool) -> None:
    """Serve a new database on a free loopback port, and print the URL.

    The server stops and removes its data when stdin closes, or on SIGINT or SIGTERM.
    """
    stop_event = _create_stop_event()
    with use_throwaway_environment():
        app = create_dev_app()
        with app.app_context():
            flask_migrate.upgrade()
            if with_demo_data:
                load_demo_data_once()
        server = _start_server(app, "127.0.0.1", port=0)
        print(f"http://127.0.0.1:{server.server_port}", flush=True)
        gevent.spawn(_wait_until_stdin_closes).link(lambda _: stop_event.set())
        stop_event.wait()
        server.stop(timeout=0)


@cli.command("check-migrations")
def check_migrations() -> None:
    """Fail if the migrations build a schema that differs from the models."""
    with use_throwaway_environment(), create_dev_app().app_context():
        flask_migrate.upgrade()
        flask_migrate.check()


def _create_stop_event() -> Event:
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        gevent.signal_handler(signal_number, stop_event.set)
    return stop_event


def _start_server(app: Flask, host: str, port: int) -> WSGIServer:
    server = WSGIServer((host, port), app, log=None)
    try:
        server.start()
    except OSError as error:
        raise click.ClickException(
            f"Cannot listen on port {port}: {error.strerror}. Set PORT to another port."
        ) from None
    # Headers and body are separate writes, which Nagle's algorithm would delay by 40 ms.
    server.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return server


def _wait_until_stdin_closes() -> None:
    while True:
        wait_read(sys.stdin.fileno())
        if not os.read(sys.stdin.fileno(), 1024):
            return
