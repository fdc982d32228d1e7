"""The files in MEDIA_DIRECTORY: one directory per media key, with one file per variant."""

import errno
import os
import shutil
from http import HTTPStatus
from pathlib import Path, PurePath
from uuid import uuid4

from flask import current_app

from mortise.core.errors import ApiError
from mortise.core.extensions import get_settings

ORIGINAL = "original"
THUMBNAIL = "thumbnail"
PAGE_VARIANT_PREFIX = "page-"

JPEG_MIME_TYPE = "image/jpeg"
MIME_TYPES_BY_EXTENSION = {
    ".jpg": JPEG_MIME_TYPE,
    ".pdf": "application/pdf",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".csv": "text/csv",
    ".zip": "application/zip",
}


class StorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE

    def __init__(self) -> None:
        super().__init__("server_storage_full", "MEDIA_DIRECTORY has no free space.")


def get_mime_type(key: str) -> str:
    return MIME_TYPES_BY_EXTENSION[PurePath(key).suffix]


def get_page_variant(page_index: int) -> str:
    return f"{PAGE_VARIANT_PREFIX}{page_index}"


def get_file_path(key: str, variant: str) -> Path:
    return _get_directory(key) / variant


def write_file(key: str, variant: str, content: bytes) -> None:
    """Write atomically and durably, because the app deletes its copy after the response."""
    path = get_file_path(key, variant)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
        _sync_directory(path.parent)
    except OSError as error:
        temporary_path.unlink(missing_ok=True)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            current_app.logger.error("Writing %s failed: %s", path, error)
            raise StorageFullError from error
        raise


def delete_files(key: str) -> None:
    shutil.rmtree(_get_directory(key), ignore_errors=True)


def _sync_directory(directory: Path) -> None:
    """Without this, a power failure can undo a rename within `directory`."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _get_directory(key: str) -> Path:
    return get_settings().media_directory / key[:2] / key
