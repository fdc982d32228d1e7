from io import BytesIO

from mortise.models.imports import PendingImport
from tests.access.table import Request, define_access
from tests.imports.flow import get_proposed_options, read_sample, upload_file
from tests.support.factories import session, update_record

SALES = {"admin", "owner", "sales"}
CUSTOMERS_FILE = read_sample("customers.xlsx")


@define_access("POST /imports", SALES, has_ids=False)
def start_import(team, project, member):
    return Request(data={"kind": "customers", "file": (BytesIO(CUSTOMERS_FILE), "customers.xlsx")})


@define_access("POST /imports/<import_id>/preview", {"admin"})
@define_access("POST /imports/<import_id>/confirm", {"admin"})
def continue_import(team, project, member):
    """The import is reassigned to `member`, as if their admin role had been removed since."""
    proposal = upload_file(team.admin, read_sample("prices.csv")).json
    update_record(session.get(PendingImport, proposal["id"]), uploader_id=member.id)
    return Request({"import_id": proposal["id"]}, json=get_proposed_options(proposal))


@define_access("POST /exports/price-list", {"admin"}, has_ids=False)
@define_access("POST /exports/company", {"admin"}, has_ids=False)
def export_records(team, project, member):
    return Request()
