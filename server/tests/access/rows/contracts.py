from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access
from tests.contracts.job import SIGNATURE, Job, create_line
from tests.support.api import read_body

CONTRACT_MANAGERS = {"admin", "owner"}
PAYMENT_RECORDERS = {"admin", "owner", "project_manager"}
CHANGE_EDITORS = {"admin", "project_designer", "project_manager"}
COST_READERS = {"admin", "project_manager"}
VOIDING = {"reason": "Mistake"}


def create_signed_job(team, project):
    job = Job(team, project)
    job.contract = job.sign_contract()
    return job


@define_access("GET /projects/<project_id>/ledger", EVERYONE)
@define_access("POST /projects/<project_id>/settlement-statement", EVERYONE)
@define_access("GET /projects/<project_id>/cost-summary", COST_READERS)
def address_project(team, project, member):
    create_signed_job(team, project)
    return Request({"project_id": project.id})


@define_access("POST /contracts", CONTRACT_MANAGERS)
def create_contract(team, project, member):
    job = Job(team, project)
    job.approve_budget()
    return Request(json=job.create_contract_body())


@define_access("POST /contracts/record-existing", {"admin"})
def record_existing_contract(team, project, member):
    photos = [member.create_media_key()]
    return Request(json=Job(team, project).create_contract_body(amount="100", photos=photos))


@define_access("GET /contracts/<contract_id>", EVERYONE)
@define_access("GET /contracts/<contract_id>/lines", EVERYONE)
@define_access("DELETE /contracts/<contract_id>", CONTRACT_MANAGERS)
def address_draft_contract(team, project, member):
    return Request({"contract_id": Job(team, project).draft_contract()["id"]})


@define_access("POST /contracts/<contract_id>/sign", CONTRACT_MANAGERS)
def sign_contract(team, project, member):
    draft = Job(team, project).draft_contract()
    return Request({"contract_id": draft["id"]}, json={"signature": SIGNATURE})


@define_access("POST /contracts/<contract_id>/void", {"admin"})
def void_contract(team, project, member):
    return Request({"contract_id": create_signed_job(team, project).contract["id"]}, json=VOIDING)


@define_access("GET /instalments/<instalment_id>", EVERYONE)
@define_access("PATCH /instalments/<instalment_id>", PAYMENT_RECORDERS)
def address_instalment(team, project, member):
    instalment = create_signed_job(team, project).get_ledger()["instalments"][0]
    body = {"updatedAt": instalment["updatedAt"], "trigger": "date", "triggerDate": "2030-01-01"}
    return Request({"instalment_id": instalment["id"]}, json=body)


@define_access("GET /instalment-schedule", EVERYONE, has_ids=False)
@define_access("PATCH /instalment-schedule", {"admin"}, has_ids=False)
def address_schedule(team, project, member):
    schedule = read_body(member.get("/instalment-schedule"))
    return Request(json={"updatedAt": schedule["updatedAt"], "items": schedule["items"]})


@define_access("POST /payments", PAYMENT_RECORDERS)
def record_payment(team, project, member):
    return Request(json=Job(team, project).create_payment_body(100))


@define_access("GET /payments/<payment_id>", EVERYONE)
@define_access("POST /payments/<payment_id>/void", {"admin"})
def address_payment(team, project, member):
    return Request({"payment_id": Job(team, project).record_payment(100)["id"]}, json=VOIDING)


@define_access("POST /change-orders", CHANGE_EDITORS)
def create_change_order(team, project, member):
    return Request(json=create_signed_job(team, project).create_change_body(create_line(1, 100)))


@define_access("GET /change-orders/<change_order_id>", EVERYONE)
@define_access("POST /change-orders/<change_order_id>/document", EVERYONE)
@define_access("PATCH /change-orders/<change_order_id>", CHANGE_EDITORS)
@define_access("DELETE /change-orders/<change_order_id>", CHANGE_EDITORS)
@define_access("POST /change-orders/<change_order_id>/submit", CHANGE_EDITORS)
def address_draft_change_order(team, project, member):
    draft = read_body(create_signed_job(team, project).send_change(create_line(1, 100)))
    body = {"updatedAt": draft["updatedAt"], "reason": "Delay", "addedDays": 1, "lines": []}
    return Request({"change_order_id": draft["id"]}, json=body)


@define_access("POST /change-orders/<change_order_id>/approve", {"reviewer"})
@define_access("POST /change-orders/<change_order_id>/reject", {"reviewer"})
def decide_change_order(team, project, member):
    submission = create_signed_job(team, project).submit_change(create_line(1, 100))
    return Request({"change_order_id": submission["id"]}, json={"comment": "Checked"})


@define_access("POST /change-orders/<change_order_id>/confirm", CHANGE_EDITORS)
def confirm_change_order(team, project, member):
    change_order = create_signed_job(team, project).approve_change(create_line(1, 100))
    return Request({"change_order_id": change_order["id"]}, json={"signature": SIGNATURE})


@define_access("POST /change-orders/<change_order_id>/void", {"admin"})
def void_change_order(team, project, member):
    submission = create_signed_job(team, project).submit_change(create_line(1, 100))
    return Request({"change_order_id": submission["id"]}, json=VOIDING)


@define_access("GET /costs", COST_READERS)
def list_costs(team, project, member):
    return Request(query={"projectId": project.id})


@define_access("POST /costs", COST_READERS)
def record_cost(team, project, member):
    return Request(json=Job(team, project).create_cost_body(id=uuid4(), projectId=project.id))


@define_access("GET /costs/<cost_id>", COST_READERS)
@define_access("PATCH /costs/<cost_id>", COST_READERS)
@define_access("DELETE /costs/<cost_id>", COST_READERS)
def address_cost(team, project, member):
    job = Job(team, project)
    cost = job.record_cost()
    return Request({"cost_id": cost["id"]}, json=job.create_cost_body(updatedAt=cost["updatedAt"]))
