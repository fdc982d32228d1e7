from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.pagination import Page, create_page_schema
from mortise.inspections import defects, queries, schemas
from mortise.inspections.locks import lock_record_for
from mortise.inspections.policy import DefectAction
from mortise.models.inspections import Defect

blueprint = Blueprint("defects", __name__)


@blueprint.get("/defects")
@blueprint.arguments(schemas.DefectQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.DefectSchema))
def list_defects(query: queries.DefectQuery) -> Page[Defect]:
    return queries.list_defects(query)


@blueprint.get("/defects/counts")
@blueprint.response(200, schemas.DefectCountsSchema)
def count_defects() -> queries.DefectCounts:
    return queries.count_defects(get_current_user().company.today)


@blueprint.get("/defects/<uuid:defect_id>")
@blueprint.response(200, schemas.DefectSchema)
def get_defect(defect_id: UUID) -> Defect:
    return queries.get_defect(defect_id)


@blueprint.post("/defects/<uuid:defect_id>/fix")
@blueprint.arguments(schemas.DefectFixSchema, as_kwargs=True)
@blueprint.response(200, schemas.DefectSchema)
def fix_defect(defect_id: UUID, fix_photo: str, comment: str) -> Defect:
    defect = lock_record_for(DefectAction.FIX, Defect, defect_id)
    defects.fix_defect(defect, fix_photo, comment)
    return defect


@blueprint.post("/defects/<uuid:defect_id>/verify")
@blueprint.response(200, schemas.DefectSchema)
def verify_defect(defect_id: UUID) -> Defect:
    defect = lock_record_for(DefectAction.VERIFY, Defect, defect_id)
    defects.verify_defect(defect)
    return defect


@blueprint.post("/defects/<uuid:defect_id>/reopen")
@blueprint.arguments(schemas.DefectReopeningSchema, as_kwargs=True)
@blueprint.response(200, schemas.DefectSchema)
def reopen_defect(defect_id: UUID, comment: str, photo: str | None) -> Defect:
    defect = lock_record_for(DefectAction.REOPEN, Defect, defect_id)
    defects.reopen_defect(defect, comment, photo)
    return defect
