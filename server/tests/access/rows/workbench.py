from tests.access.table import EVERYONE, Request, define_access


@define_access("GET /workbench", EVERYONE, has_ids=False)
def get_workbench(team, project, member):
    return Request()
