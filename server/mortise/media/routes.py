from typing import TypedDict
from uuid import UUID

from flask import Response, request, send_file
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from mortise.accounts.authentication import allow_anonymous
from mortise.core.extensions import db
from mortise.media import schemas, service, storage
from mortise.media.signed_urls import read_signed_key
from mortise.models.media import Media

MULTIPART_OVERHEAD_BYTES = 64 * 2**10
CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60

blueprint = Blueprint("media", __name__)


class UploadForm(TypedDict, total=False):
    id: UUID
    file_name: str


@blueprint.before_request
def prepare_upload() -> None:
    if request.mimetype == "multipart/form-data":
        request.max_content_length = service.MAX_PDF_MB * 2**20 + MULTIPART_OVERHEAD_BYTES
        # Returns the connection to the pool while a slow phone sends the body.
        db.session.commit()


@blueprint.post("/media")
@blueprint.arguments(schemas.UploadFormSchema, location="form")
@blueprint.arguments(schemas.UploadFilesSchema, location="files")
@blueprint.response(201, schemas.MediaFileSchema)
def upload_media(form: UploadForm, files: dict[str, FileStorage]) -> Media:
    """Store an image or a PDF. The key of an image is its `id` followed by `.jpg`."""
    file = files["file"]
    file_name = form.get("file_name") or file.filename or ""
    return service.store_upload(file.read(), file_name, form.get("id"))


@blueprint.get("/media/<key>")
@blueprint.response(200, schemas.MediaFileSchema)
def get_media(key: str) -> Media:
    return service.get_visible_media(key)


@blueprint.get("/files/<variant>/<signed_key>")
@allow_anonymous
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="*/*")
def download_file(variant: str, signed_key: str) -> Response:
    """Serve a signed URL."""
    key = read_signed_key(variant, signed_key)
    is_original = variant == storage.ORIGINAL
    response = send_file(
        service.prepare_file(key, variant),
        mimetype=storage.get_mime_type(key) if is_original else storage.JPEG_MIME_TYPE,
        download_name=key if is_original else f"{variant}.jpg",
    )
    response.headers["Cache-Control"] = f"private, max-age={CACHE_LIFETIME_SECONDS}, immutable"
    return response
