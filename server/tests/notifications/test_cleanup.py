from mortise.core.record_kinds import RecordKind
from tests.customers.factories import AppointmentFactory
from tests.notifications.factories import create_notification, list_texts
from tests.stages.factories import create_stages
from tests.support.api import read_body, read_items


def notify_about(member, record):
    create_notification(member, ref_kind=RecordKind(record.__tablename__), ref_id=record.id)


def delete_customer(team, customer):
    read_body(team.admin.delete(f"/customers/{customer.id}"))


def test_deleting_a_customer_deletes_its_notifications(team):
    customer = team.create_customer()
    notify_about(team.owner, customer)

    delete_customer(team, customer)

    assert list_texts(team.owner) == []


def test_deleting_a_customer_leaves_only_the_cancellation_of_its_visit(team):
    customer = team.create_customer()
    visit = team.create(AppointmentFactory, customer_id=customer.id, designer_id=team.designer.id)
    notify_about(team.designer, visit)

    delete_customer(team, customer)

    notifications = read_items(team.designer.get("/notifications"))
    assert [each["kind"] for each in notifications] == ["visit_cancelled"]


def test_deleting_a_project_deletes_the_notifications_of_its_records(team):
    project = team.create_project()
    (stage,) = create_stages(team, project, "pending")
    notify_about(team.project_manager, project)
    notify_about(team.project_manager, stage)

    query = {"confirmationName": project.name}
    read_body(team.admin.delete(f"/projects/{project.id}", query_string=query))

    assert list_texts(team.project_manager) == []


def test_deletion_keeps_the_notifications_of_other_records(team):
    notify_about(team.owner, team.create_customer())

    delete_customer(team, team.create_customer())

    assert len(list_texts(team.owner)) == 1


def test_deletion_keeps_the_notifications_of_another_company(team, other_team):
    notify_about(other_team.owner, other_team.create_customer())

    delete_customer(team, team.create_customer())

    assert len(list_texts(other_team.owner)) == 1
