from uuid import uuid4

import pytest
import requests
from flask_jwt_extended import decode_token
from sqlalchemy import update

from dev.cluster import run_server_process
from mortise.core.company_scope import set_company_scope
from mortise.core.extensions import db
from mortise.models.customers import Customer
from tests.support.api import read_body
from tests.support.factories import generate_phone
from tests.support.processes import TIMEOUT_SECONDS, create_environment, find_free_port


def create_customer_body():
    return {"id": str(uuid4()), "name": "Wang Lei", "phone": generate_phone()}


def list_received_kinds(team, socket):
    """Send a last write, and return the kinds that `socket` received before it."""
    read_body(team.admin.post("/invites", {"id": uuid4(), "roles": ["pm"]}))
    socket.wait_for_kind("invite")
    return set(socket.list_kinds()) - {"invite"}


def test_event_names_the_record_and_holds_no_data(team, connect):
    socket = connect(team.inspector.token)

    customer = read_body(team.sales.post("/customers", create_customer_body()))

    socket.wait_for_kind("customer")
    with team.app.app_context():
        session_id = decode_token(team.sales.token)["sid"]
    changes = [{"kind": "customer", "ids": [customer["id"]]}]
    assert socket.events == [{"changes": changes, "sessionId": session_id}]


def test_deletion_is_published(team, connect):
    socket = connect(team.sales.token)

    read_body(team.admin.delete(f"/customers/{team.create_customer().id}"))

    assert list_received_kinds(team, socket) == {"customer"}


def test_bulk_statement_is_published_without_ids(team, connect):
    socket = connect(team.sales.token)

    with team.app.app_context():
        set_company_scope(team.company.id)
        db.session.execute(update(Customer).values(notes="Imported"))
        db.session.commit()

    socket.wait_for_kind("customer")
    assert socket.events[0]["changes"] == [{"kind": "customer", "ids": []}]


def test_other_company_receives_nothing(team, other_team, connect):
    socket = connect(other_team.admin.token)

    read_body(team.sales.post("/customers", create_customer_body()))

    assert list_received_kinds(other_team, socket) == set()


def test_rolled_back_write_is_not_published(team, connect):
    socket = connect(team.sales.token)

    response = team.admin.post(f"/users/{team.owner.id}/deactivate", {"ownerId": team.pm.id})

    assert response.status_code == 422
    assert list_received_kinds(team, socket) == set()


@pytest.mark.parametrize(("member_name", "is_received"), [("sales", True), ("owner", False)])
def test_notification_reaches_only_its_user(team, connect, member_name, is_received):
    socket = connect(getattr(team, member_name).token)
    body = {"customerIds": [team.create_customer().id], "ownerId": team.sales.id}

    read_body(team.admin.post("/customers/reassign", body))

    assert ("notification" in list_received_kinds(team, socket)) == is_received


@pytest.mark.parametrize(
    ("member_name", "is_received"),
    [("admin", True), ("project_manager", True), ("pm", False), ("owner", False)],
)
def test_cost_reaches_only_those_who_may_read_it(team, connect, member_name, is_received):
    socket = connect(getattr(team, member_name).token)
    body = {"id": uuid4(), "projectId": team.create_project().id, "kind": "material"}
    body |= {"category": "Tiling", "amount": "800", "incurredOn": "2020-03-01", "payee": "Depot"}

    read_body(team.project_manager.post("/costs", body))

    assert ("cost" in list_received_kinds(team, socket)) == is_received


def test_without_redis_a_write_succeeds_and_reaches_local_sockets(team, settings, open_socket):
    environment = create_environment(settings, REDIS_URL=f"redis://127.0.0.1:{find_free_port()}")
    with run_server_process(environment) as url:
        socket = open_socket(url, {"token": team.admin.token})

        response = requests.post(
            f"{url}/customers",
            json=create_customer_body(),
            headers={"Authorization": f"Bearer {team.sales.token}"},
            timeout=TIMEOUT_SECONDS,
        )

        assert response.status_code == 201
        socket.wait_for_kind("customer")
