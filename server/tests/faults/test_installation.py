"""The wheel and the backup procedure of docs/deployment.md."""

import shutil
import subprocess
import sys
import zipfile
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import create_engine, text

from dev.server_process import SERVER_DIRECTORY
from mortise.core.database import Base
from tests.faults.production_server import run_production_server
from tests.media.files import create_image
from tests.support.databases import create_throwaway_database
from tests.support.factories import generate_phone
from tests.support.processes import create_environment


def run_command(*arguments, **options):
    return subprocess.run(
        arguments, check=True, stdout=subprocess.PIPE, text=True, **options
    ).stdout


class Installation:
    """The built wheel, unpacked outside the checkout, with its own database and media."""

    def __init__(self, directory, settings):
        self.directory = directory
        self.settings = settings
        self.environment = create_environment(settings, PYTHONPATH=str(directory))

    def run_flask(self, *arguments):
        command = [sys.executable, "-m", "flask", "--app", "mortise", *arguments]
        return run_command(*command, cwd=self.directory, env=self.environment).strip()

    def serve(self):
        return run_production_server(
            self.environment, self.directory / "server.log", self.directory
        )

    def read_tables(self):
        engine = create_engine(self.settings.database_url)
        with engine.connect() as connection:
            tables = {
                name: connection.scalars(
                    text(f'SELECT row::text FROM "{name}" AS row ORDER BY 1')
                ).all()
                for name in Base.metadata.tables
            }
        engine.dispose()
        return tables


def send_json(server, token, path, body=None):
    response = server.request(token, "POST", path, json=body)
    assert response.ok, response.text
    return response.json()


def run_job(installation):
    """Take a new company to a quotation. Return the token, and the PDF's key and content."""
    phone = generate_phone()
    code = installation.run_flask("issue-code", phone)
    with installation.serve() as server:
        token = send_json(server, None, "/auth/verify", {"phone": phone, "code": code})[
            "accessToken"
        ]

        def create_record(path, **values):
            return send_json(server, token, path, {"id": str(uuid4())} | values)

        send_json(server, token, "/companies", {"name": "清禾装饰", "displayName": "张伟"})
        customer = create_record("/customers", name="王磊", phone="13800138000")
        photo = server.request(
            token, "POST", "/media", files={"file": ("a.jpg", create_image())}
        ).json()
        room = {
            "id": str(uuid4()),
            "name": "客厅",
            "type": "living",
            "lengthM": "4",
            "widthM": "3.5",
            "heightM": "2.8",
        }
        create_record(
            "/measurements",
            customerId=customer["id"],
            rooms=[room],
            photos=[photo["key"]],
            isSubmitted=True,
        )
        project = create_record("/projects", customerId=customer["id"], name="滨江花园")
        [template] = server.request(token, "GET", "/budget-templates").json()["items"]
        budget = create_record("/budgets", projectId=project["id"], templateId=template["id"])
        document = send_json(server, token, f"/budgets/{budget['id']}/quotation", {"format": "pdf"})
        return token, document["key"], server.request(None, "GET", document["url"]).content


@pytest.fixture(scope="module")
def package_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("package")
    run_command("poetry", "build", "--format=wheel", f"--output={directory}", cwd=SERVER_DIRECTORY)
    with zipfile.ZipFile(next(directory.glob("*.whl"))) as wheel:
        wheel.extractall(directory)
    return directory


@pytest.fixture
def installation(package_directory, settings, tmp_path):
    with create_throwaway_database() as url:
        own_settings = replace(settings, database_url=url, media_directory=tmp_path / "media")
        installation = Installation(package_directory, own_settings)
        installation.run_flask("db", "upgrade")
        yield installation


def test_wheel_migrates_and_serves_a_job(installation):
    _, _, quotation = run_job(installation)

    assert quotation.startswith(b"%PDF")


def test_restored_backup_equals_the_original(installation, tmp_path):
    token, key, quotation = run_job(installation)
    dump_path = tmp_path / "database.dump"
    run_command(
        "pg_dump", "--format=custom", f"--file={dump_path}", installation.settings.database_url
    )
    media_directory = shutil.copytree(installation.settings.media_directory, tmp_path / "restored")

    with create_throwaway_database() as url:
        run_command("pg_restore", "--no-owner", "--exit-on-error", f"--dbname={url}", dump_path)
        settings = replace(installation.settings, database_url=url, media_directory=media_directory)
        restored = Installation(installation.directory, settings)

        assert restored.read_tables() == installation.read_tables()
        with restored.serve() as server:
            url = server.request(token, "GET", f"/media/{key}").json()["url"]
            assert server.request(None, "GET", url).content == quotation
