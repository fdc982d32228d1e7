from tests.stages.factories import create_stages
from tests.support.api import read_body, read_items


def test_context_holds_the_project_and_all_its_stages(team, project, manager):
    stages = create_stages(team, project, "done", "active")

    context = read_body(manager.get(f"/stages/{stages[1].id}/context"))

    assert context == {
        "project": read_body(manager.get(f"/projects/{project.id}")),
        "stages": read_items(manager.get("/stages", projectId=project.id)),
    }
