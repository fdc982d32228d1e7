"""Reads XLSX, XLS and CSV files into rows of cells."""

import logging
import subprocess
from pathlib import Path

import msgspec

from mortise.core.child_processes import run_script
from mortise.core.errors import InvalidInputError
from mortise.spreadsheets.cells import Sheet

PARSER_PATH = Path(__file__).with_name("parser_process.py")
PARSER_MEMORY_LIMIT_MB = 384
PARSER_TIMEOUT_SECONDS = 12

logger = logging.getLogger(__name__)


class ParserErrorBody(msgspec.Struct):
    code: str
    message: str
    details: dict[str, str]


class ParserOutput(msgspec.Struct):
    sheets: list[Sheet] = []
    error: ParserErrorBody | None = None


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the visible sheets that have content, or raise 422 with the cause."""
    try:
        stdout = run_script(
            PARSER_PATH,
            content,
            memory_limit_mb=PARSER_MEMORY_LIMIT_MB,
            timeout_seconds=PARSER_TIMEOUT_SECONDS,
        )
    except subprocess.SubprocessError as error:
        logger.warning("The spreadsheet parser failed: %s", error)
        message = (
            f"Parsing file exceeded the memory limit or {PARSER_TIMEOUT_SECONDS} s. "
            "The usual cause is a cell far outside the table."
        )
        raise InvalidInputError("spreadsheet_too_complex", message) from error

    output = msgspec.json.decode(stdout, type=ParserOutput)
    if output.error:
        raise InvalidInputError(output.error.code, output.error.message, output.error.details)
    return output.sheets
