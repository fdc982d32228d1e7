from tests.access.table import Request, define_access

PERIOD = {"startDate": "2000-01-01", "endDate": "2100-01-01"}


@define_access("GET /reports/summary", {"admin"}, has_ids=False)
def get_summary(team, project, member):
    return Request(query=PERIOD)


@define_access("GET /reports/records", {"admin"}, has_ids=False)
def list_records(team, project, member):
    return Request(query=PERIOD | {"metric": "leads"})
