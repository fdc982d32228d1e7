from tests.access.table import EVERYONE, Request, define_access
from tests.catalog import bodies, factories

ADMIN = {"admin"}


def define_collection_access(path, id_name, record_factory):
    """Register the routes that every catalog collection has, except its POST."""

    @define_access(f"GET {path}", EVERYONE, has_ids=False)
    def list_records(team, project, member):
        return Request()

    @define_access(f"GET {path}/<{id_name}>", EVERYONE)
    @define_access(f"DELETE {path}/<{id_name}>", ADMIN)
    def address_record(team, project, member):
        return Request({id_name: team.create(record_factory).id})

    @define_access(f"PATCH {path}/<{id_name}>", ADMIN)
    def update_record(team, project, member):
        record = team.create(record_factory)
        body = {"updatedAt": record.updated_at.isoformat(), "name": "Renamed"}
        return Request({id_name: record.id}, json=body)


define_collection_access("/price-items", "price_item_id", factories.PriceItemFactory)
define_collection_access("/stage-templates", "template_id", factories.StageTemplateFactory)
define_collection_access("/checklist-templates", "template_id", factories.ChecklistTemplateFactory)
define_collection_access("/budget-templates", "template_id", factories.BudgetTemplateFactory)


@define_access("GET /price-items/categories", EVERYONE, has_ids=False)
def list_categories(team, project, member):
    return Request()


@define_access("POST /price-items", ADMIN, has_ids=False)
def create_price_item(team, project, member):
    return Request(json=bodies.create_price_item_body())


@define_access("POST /stage-templates", ADMIN, has_ids=False)
def create_stage_template(team, project, member):
    return Request(json=bodies.create_template_body(items=[bodies.create_stage_body()]))


@define_access("POST /checklist-templates", ADMIN, has_ids=False)
def create_checklist_template(team, project, member):
    return Request(json=bodies.create_template_body(items=[bodies.create_checklist_item_body()]))


@define_access("POST /budget-templates", ADMIN)
def create_budget_template(team, project, member):
    line = bodies.create_line_body(team.create(factories.PriceItemFactory))
    return Request(json=bodies.create_template_body(lines=[line]))
