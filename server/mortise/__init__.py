"""The Mortise server."""

from mortise.app import create_app

__all__ = ["create_app"]
