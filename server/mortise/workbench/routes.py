from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.workbench import queries
from mortise.workbench.schemas import WorkbenchSchema

blueprint = Blueprint("workbench", __name__)


@blueprint.get("/workbench")
@blueprint.response(200, WorkbenchSchema)
def get_workbench() -> queries.Workbench:
    return queries.get_workbench(get_current_user())
