"""The app's import flow over HTTP, and builders of spreadsheet files."""

from io import BytesIO
from pathlib import Path

from openpyxl import Workbook

from tests.support.api import read_body

SAMPLES_DIRECTORY = Path(__file__).with_name("samples")
PRICE_HEADER = "category,name,unit,unit price"


def read_sample(file_name):
    return (SAMPLES_DIRECTORY / file_name).read_bytes()


def create_csv(*lines):
    return "\n".join(lines).encode()


def create_workbook(*sheets):
    """Each of `sheets` is a list of rows."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_file(member, content, kind="price_list", **form):
    data = {"kind": kind, "file": (BytesIO(content), "upload"), "fileName": "upload", **form}
    return member.request("POST", "/imports", data=data)


def get_proposed_options(proposal):
    sheet = proposal["sheets"][proposal["sheetIndex"]]
    columns = [
        {"field": field["field"], "columnIndex": field["columnIndex"]}
        for field in sheet["fieldProposals"]
        if field["columnIndex"] is not None
    ]
    return {"sheetIndex": proposal["sheetIndex"], "columns": columns}


def send_step(member, proposal, step):
    """Send `step`, which is `preview` or `confirm`, with the proposed mapping."""
    return member.post(f"/imports/{proposal['id']}/{step}", get_proposed_options(proposal))


def preview_file(member, content, kind="price_list", **form):
    proposal = read_body(upload_file(member, content, kind, **form))
    return read_body(send_step(member, proposal, "preview"))


def import_file(member, content, kind="price_list", **form):
    proposal = read_body(upload_file(member, content, kind, **form))
    return read_body(send_step(member, proposal, "confirm"))


def list_issues(preview):
    return [(issue["rowNumber"], issue["field"], issue["code"]) for issue in preview["issues"]]
