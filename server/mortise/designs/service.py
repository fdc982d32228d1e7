from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.core.errors import ConflictError
from mortise.core.records import add_record, apply_changes
from mortise.media.attachments import IMAGE_EXTENSIONS, attach_media, release_media
from mortise.models.activity import ActivityVerb
from mortise.models.designs import Design
from mortise.models.projects import Project
from mortise.reviews.service import allocate_version, delete_draft, submit_draft


class DesignContent(TypedDict, total=False):
    note: str
    files: list[str]


class DesignCreation(DesignContent):
    id: UUID
    project_id: UUID
    title: str


class DesignUpdate(DesignContent):
    updated_at: datetime
    title: NotRequired[str]


def create_design(project: Project, creation: DesignCreation) -> Design:
    version = allocate_version(Design, project)
    design = add_record(Design(**creation, version=version, author_id=get_current_user().id))
    _attach_files(design)
    record_activity(ActivityVerb.CREATED, design, project, subject=design.version_label)
    return design


def update_design(draft: Design, update: DesignUpdate) -> None:
    if "files" in apply_changes(draft, update):
        _attach_files(draft)
        release_media(draft.id, draft.files)


def delete_design(draft: Design) -> None:
    release_media(draft.id)
    delete_draft(draft)


def submit_design(draft: Design) -> None:
    if not draft.files:
        raise ConflictError("design_files_required", f"Design id={draft.id} has no files.")
    submit_draft(draft)


def _attach_files(design: Design) -> None:
    project = design.project
    attach_media(
        design.files,
        "files",
        record_id=design.id,
        customer_id=project.customer_id,
        project_id=project.id,
        extensions=(*IMAGE_EXTENSIONS, ".pdf"),
    )
