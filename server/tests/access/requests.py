"""Loads every row of the access table, and sends their requests."""

import importlib
import re
from pathlib import Path

from tests.access.table import ROWS

__all__ = ["ROWS", "send_built_request"]

for path in sorted(Path(__file__).with_name("rows").glob("*.py")):
    importlib.import_module(f"tests.access.rows.{path.stem}")


def send_built_request(route, request, client):
    method, rule = route.split()
    path = re.sub(r"<(\w+)>", lambda match: str(request.path_values[match[1]]), rule)
    body = {"data": request.data} if request.data else {"json": request.json}
    return client.request(method, path, query_string=request.query, **body)
