from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from mortise.activity.service import record_activity
from mortise.core.clock import resolve_captured_at
from mortise.core.errors import InvalidFieldError
from mortise.core.records import add_record
from mortise.media.attachments import attach_media
from mortise.models.activity import ActivityVerb
from mortise.models.companies import User
from mortise.models.stages import SiteLog, Stage

MAX_SITE_LOG_PHOTOS = 30


class SiteLogCreation(TypedDict):
    id: UUID
    stage_id: UUID
    text: str
    photos: list[str]
    room_name: str
    captured_at: NotRequired[datetime]


def create_site_log(author: User, stage: Stage, creation: SiteLogCreation) -> SiteLog:
    if not creation["text"] and not creation["photos"]:
        raise InvalidFieldError("text", "required", "text must not be blank without photos.")
    project = stage.project
    attach_media(
        creation["photos"], "photos", customer_id=project.customer_id, project_id=project.id
    )
    site_log = add_record(
        SiteLog(
            id=creation["id"],
            stage_id=stage.id,
            author_id=author.id,
            text=creation["text"],
            photos=creation["photos"],
            room_name=creation["room_name"],
            created_at=resolve_captured_at(creation.get("captured_at")),
        )
    )
    record_activity(
        ActivityVerb.CREATED, site_log, project, subject=stage.name, occurred_at=site_log.created_at
    )
    return site_log
