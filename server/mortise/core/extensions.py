"""Flask extension objects, bound to an app by `create_app`."""

from flask import current_app
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from mortise.core.database import Base
from mortise.core.settings import Settings

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
migrate = Migrate()
socketio = SocketIO()


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
