from typing import Any

from marshmallow import fields

from mortise.core.fields import BoundedList, NameField, NoteField
from mortise.core.schemas import CamelCaseSchema, CreationSchema, UpdateSchema
from mortise.designs.queries import list_design_files
from mortise.media.schemas import MediaField, MediaFileSchema, MediaKeyField
from mortise.projects.policy import ProjectAction
from mortise.reviews.schemas import ReviewableSchema, ReviewActionsField

MAX_FILE_COUNT = 50


class DesignFilesField(fields.List[Any]):
    def __init__(self) -> None:
        super().__init__(fields.Nested(MediaFileSchema))

    def get_value(self, obj: Any, *args: Any, **kwargs: Any) -> list[Any]:
        return list_design_files(obj)


class DesignSummarySchema(ReviewableSchema):
    title = fields.String()
    note = fields.String()
    files: fields.List[Any] = fields.List(MediaField())
    allowed_actions = ReviewActionsField(ProjectAction.EDIT_DESIGNS)


class DesignSchema(DesignSummarySchema):
    files = DesignFilesField()


class DesignContentSchema(CamelCaseSchema):
    note = NoteField()
    files = BoundedList(MediaKeyField(), MAX_FILE_COUNT)


class DesignCreationSchema(DesignContentSchema, CreationSchema):
    project_id = fields.UUID(required=True)
    title = NameField(required=True)


class DesignUpdateSchema(DesignContentSchema, UpdateSchema):
    title = NameField()
