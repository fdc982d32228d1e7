from uuid import uuid4

import pytest

from tests.designs.factories import create_design
from tests.media.files import create_pdf, is_stored_after, upload_file
from tests.support.api import (
    count_queries,
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)
from tests.support.factories import update_record


def post_design(member, project, **values):
    return member.post(
        "/designs", {"id": uuid4(), "projectId": project.id, "title": "Plan"} | values
    )


def patch_design(member, design, **changes):
    return member.patch(
        f"/designs/{design.id}", {"updatedAt": design.updated_at.isoformat()} | changes
    )


def test_first_design_is_draft_version_1(team, project):
    design = read_body(post_design(team.project_designer, project))
    assert (design["version"], design["state"]) == (1, "draft")


def test_new_version_follows_the_highest_and_can_reuse_files(team, project):
    source = create_design(team, project, version=1, state="approved")
    create_design(team, project, version=2, state="rejected")
    design = read_body(post_design(team.project_designer, project, files=source.files))
    assert (design["version"], [file["key"] for file in design["files"]]) == (3, source.files)


def test_project_has_one_draft_at_most(team, project):
    create_design(team, project)
    assert read_error(post_design(team.project_designer, project)) == (409, "draft_exists")


def test_one_of_two_simultaneous_new_versions_succeeds(team, project):
    admin, designer = team.admin, team.project_designer
    responses = send_concurrently(
        lambda: post_design(admin, project), lambda: post_design(designer, project)
    )
    assert sorted(response.status_code for response in responses) == [201, 409]


def test_attached_pdf_is_readable_by_other_staff_with_its_name(team, project):
    key = read_body(upload_file(team.project_designer, create_pdf(2), "Wiring.pdf"))["key"]
    read_body(patch_design(team.project_designer, create_design(team, project), files=[key]))
    assert read_body(team.reviewer.get(f"/media/{key}"))["fileName"] == "Wiring.pdf"


@pytest.fixture
def file_key(team):
    return read_body(upload_file(team.admin, create_pdf(1), "Wiring.pdf"))["key"]


def test_file_removed_from_a_draft_expires(team, project, file_key):
    draft = read_body(post_design(team.admin, project, files=[file_key]))
    body = {"updatedAt": draft["updatedAt"], "files": []}
    read_body(team.admin.patch(f"/designs/{draft['id']}", body))
    assert not is_stored_after(team.admin, file_key, days=31)


def test_file_of_a_deleted_draft_expires(team, project, file_key):
    draft = read_body(post_design(team.admin, project, files=[file_key]))
    read_body(team.admin.delete(f"/designs/{draft['id']}"))
    assert not is_stored_after(team.admin, file_key, days=31)


def test_deleted_copy_leaves_the_file_of_its_source(team, project, file_key):
    source = read_body(post_design(team.admin, project, files=[file_key]))
    read_body(team.admin.post(f"/designs/{source['id']}/submit"))
    copy = read_body(post_design(team.admin, project, files=[file_key]))
    read_body(team.admin.delete(f"/designs/{copy['id']}"))
    assert is_stored_after(team.admin, file_key, days=31)


def test_stale_edit_is_refused(team, project):
    draft = create_design(team, project)
    read_body(patch_design(team.admin, draft, title="Second title"))
    response = patch_design(team.project_designer, draft, title="Third title")
    assert read_error(response) == (409, "stale_write")


@pytest.mark.parametrize("state", ["submitted", "approved", "rejected"])
def test_only_a_draft_can_be_edited(team, project, state):
    response = patch_design(team.admin, create_design(team, project, state=state), title="New")
    assert read_error(response) == (409, "version_not_draft")


@pytest.mark.parametrize("state", ["submitted", "approved", "rejected"])
def test_only_a_draft_can_be_deleted(team, project, state):
    response = team.admin.delete(f"/designs/{create_design(team, project, state=state).id}")
    assert read_error(response) == (409, "version_not_draft")


def test_submission_needs_a_file(team, project):
    response = team.admin.post(f"/designs/{create_design(team, project, files=[]).id}/submit")
    assert read_error(response) == (409, "design_files_required")


def test_50_files_are_accepted(team, project):
    files = [team.admin.create_media_key() for _ in range(50)]
    design = read_body(post_design(team.admin, project, files=files))
    assert [file["key"] for file in design["files"]] == files


def test_51_files_are_refused(team, project):
    response = post_design(team.admin, project, files=["plan.jpg"] * 51)
    assert read_field_errors(response) == {"files": "too_many_items"}


def test_cancelled_project_takes_no_design(team, project):
    update_record(project, stage="cancelled")
    assert read_error(post_design(team.admin, project)) == (409, "project_cancelled")


def test_history_lists_every_version_newest_first(team, project):
    for version, state in enumerate(["rejected", "approved", "draft"], start=1):
        create_design(team, project, version=version, state=state)
    items = read_items(team.sales.get("/designs", projectId=project.id))
    assert [item["state"] for item in items] == ["draft", "approved", "rejected"]


def test_list_query_count_does_not_grow_with_the_page(team, project):
    for version, author in enumerate([team.admin, team.designer, team.reviewer], start=1):
        create_design(team, project, version=version, state="submitted", author_id=author.id)
    counts = [
        count_queries(team.reviewer, "/designs", projectId=project.id, limit=limit)
        for limit in (1, 3)
    ]
    assert counts[0] == counts[1]
