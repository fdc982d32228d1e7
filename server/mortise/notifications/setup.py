"""Binds the channels that deliver notifications to the app."""

from flask import Flask

from mortise.core.extensions import socketio


def set_up_notifications(app: Flask) -> None:
    socketio.init_app(app, async_mode="gevent", transports=["websocket"])  # type: ignore[call-arg]
