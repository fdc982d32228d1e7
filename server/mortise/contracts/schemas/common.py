"""Fields and schemas that contracts, change orders, payments and costs share."""

from collections.abc import Mapping
from typing import Any

from marshmallow import fields, post_dump

from mortise.accounts.schemas import AllowedActionsField
from mortise.core.fields import BoundedList, EnumField, InstantField, NoteField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.core.signatures import SignatureField
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.contracts import ChangeOrder, Contract
from mortise.models.projects import ProjectStage
from mortise.projects.policy import ProjectAction, get_project_actions

MAX_AGREEMENT_PHOTOS = 30


class ProjectActionsField(AllowedActionsField):
    """The user's actions on the record's project."""

    def __init__(self) -> None:
        super().__init__(
            ProjectAction, lambda user, record: get_project_actions(user, record.project)
        )


class ProjectContextSchema(ResponseSchema):
    project_id = fields.UUID(attribute="project.id")
    project_name = fields.String(attribute="project.name")
    project_stage = EnumField(ProjectStage, attribute="project.stage")


class VoidableSchema(ResponseSchema):
    voided_at = InstantField(allow_none=True)
    void_reason = fields.String()


class AgreementSchema(VoidableSchema):
    signed_at = InstantField(allow_none=True)
    can_view_evidence = fields.Boolean(attribute="project.customer.can_view_phone")
    signature = SignatureField(allow_none=True)
    photos = fields.List(MediaField())

    @post_dump(pass_original=True)
    def hide_evidence(
        self, body: Mapping[str, Any], agreement: Contract | ChangeOrder, **_: Any
    ) -> Mapping[str, Any]:
        if agreement.project.customer.can_view_phone:
            return body
        return {**body, "signature": None, "photos": []}


class EvidenceSchema(CamelCaseSchema):
    """Needs a signature or at least one photo."""

    signature = SignatureField()
    photos = BoundedList(MediaKeyField(), MAX_AGREEMENT_PHOTOS, load_default=list)


class VoidingSchema(CamelCaseSchema):
    reason = NoteField(required=True, allow_blank=False)
