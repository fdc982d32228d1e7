from uuid import UUID

from flask import request
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from mortise.imports import schemas, service
from mortise.imports.target import ImportPlan
from mortise.media.routes import MULTIPART_OVERHEAD_BYTES
from mortise.media.service import FileTooLargeError
from mortise.models.imports import ImportKind

MAX_SPREADSHEET_MB = 10

blueprint = Blueprint("imports", __name__)


@blueprint.before_request
def raise_upload_limit() -> None:
    if request.mimetype == "multipart/form-data":
        request.max_content_length = MAX_SPREADSHEET_MB * 2**20 + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/imports")
@blueprint.arguments(schemas.ImportFormSchema, location="form", as_kwargs=True)
@blueprint.arguments(schemas.ImportFilesSchema, location="files", as_kwargs=True)
@blueprint.response(201, schemas.ImportProposalSchema)
def start_import(
    kind: ImportKind, budget_id: UUID | None, file: FileStorage
) -> service.ImportProposal:
    """Upload an XLSX, XLS or CSV file, and get the proposed sheet and column mapping."""
    content = file.read()
    if len(content) > MAX_SPREADSHEET_MB * 2**20:
        raise FileTooLargeError(MAX_SPREADSHEET_MB)
    return service.start_import(kind, budget_id, content)


@blueprint.post("/imports/<uuid:import_id>/preview")
@blueprint.arguments(schemas.ImportOptionsSchema)
@blueprint.response(200, schemas.ImportPreviewSchema)
def preview_import(options: service.ImportOptions, import_id: UUID) -> ImportPlan:
    """Report what confirming with these options would do, without writing."""
    return service.plan_import(service.lock_pending_import(import_id), options)


@blueprint.post("/imports/<uuid:import_id>/confirm")
@blueprint.arguments(schemas.ImportOptionsSchema)
@blueprint.response(200, schemas.ImportResultSchema)
def confirm_import(options: service.ImportOptions, import_id: UUID) -> ImportPlan:
    return service.confirm_import(service.lock_pending_import(import_id), options)
