"""A project whose money the tests drive through the API."""

from decimal import Decimal
from uuid import uuid4

from mortise.budgets.arithmetic import calculate_totals
from mortise.models.budgets import Budget, BudgetLine
from tests.support.api import read_body
from tests.support.factories import RecordFactory
from tests.support.pdf import read_pdf_pages

SIGNATURE = [[[0.1, 0.6], [0.3, 0.2], [0.5, 0.8]], [[0.6, 0.5], [0.9, 0.5]]]


class ApprovedBudgetFactory(RecordFactory):
    class Meta:
        model = Budget

    state = "approved"


def create_line(qty, unit_price, **values):
    line = {"id": uuid4(), "name": "Extra socket", "unit": "piece"}
    return line | {"qty": str(qty), "unitPrice": str(unit_price)} | values


def read_document_text(member, path):
    media = read_body(member.post(path))
    return " ".join(" ".join(read_pdf_pages(member.get(media["url"]).data)).split())


class Job:
    """`send_*` methods return the response. The others return the body of a successful one."""

    def __init__(self, team, project=None):
        self.team = team
        self.project = project or team.create_project()
        self.today = team.company.today
        self.budget_count = 0

    def approve_budget(self, unit_price="100", fee_rate="0", tax_rate="0", discount="0"):
        """Add a budget of one line: 100 m² of tiling at `unit_price`."""
        self.line = BudgetLine(
            category="Tiling",
            name="Floor tiles",
            unit="m²",
            unit_price=Decimal(unit_price),
            qty=Decimal(100),
            amount=100 * Decimal(unit_price),
        )
        totals = calculate_totals([self.line.amount], Decimal(fee_rate), Decimal(tax_rate))
        self.budget_count += 1
        return self.team.create(
            ApprovedBudgetFactory,
            project_id=self.project.id,
            author_id=self.team.project_designer.id,
            version=self.budget_count,
            lines=[self.line],
            fee_rate=Decimal(fee_rate),
            tax_rate=Decimal(tax_rate),
            discount=Decimal(discount),
            **vars(totals),
        )

    def get_ledger(self):
        return read_body(self.team.admin.get(f"/projects/{self.project.id}/ledger"))

    def read_settlement_text(self, member=None):
        path = f"/projects/{self.project.id}/settlement-statement"
        return read_document_text(member or self.team.admin, path)

    def list_instalment_values(self, key):
        return [instalment[key] for instalment in self.get_ledger()["instalments"]]

    def create_contract_body(self, **values):
        body = {"id": uuid4(), "projectId": self.project.id, "durationDays": 90}
        return body | {"signingDate": self.today.isoformat()} | values

    def send_contract(self, **values):
        return self.team.owner.post("/contracts", self.create_contract_body(**values))

    def draft_contract(self, **budget_values):
        self.approve_budget(**budget_values)
        return read_body(self.send_contract())

    def send_signature(self, contract, **evidence):
        path = f"/contracts/{contract['id']}/sign"
        return self.team.owner.post(path, evidence or {"signature": SIGNATURE})

    def sign_contract(self, **budget_values):
        return read_body(self.send_signature(self.draft_contract(**budget_values)))

    def create_payment_body(self, amount, **values):
        body = {"id": uuid4(), "projectId": self.project.id, "method": "wechat"}
        return body | {"amount": str(amount), "paidOn": self.today.isoformat()} | values

    def send_payment(self, amount, **values):
        return self.team.owner.post("/payments", self.create_payment_body(amount, **values))

    def record_payment(self, amount, **values):
        return read_body(self.send_payment(amount, **values))

    def send_void(self, collection, record):
        return self.team.admin.post(f"/{collection}/{record['id']}/void", {"reason": "Mistake"})

    def create_revision(self, qty):
        return create_line(qty, self.line.unit_price, contractLineId=self.line.id)

    def create_change_body(self, *lines, **values):
        body = {"id": uuid4(), "projectId": self.project.id, "reason": "Customer's request"}
        return body | {"addedDays": 0, "lines": list(lines)} | values

    def send_change(self, *lines, **values):
        body = self.create_change_body(*lines, **values)
        return self.team.project_manager.post("/change-orders", body)

    def submit_change(self, *lines, **values):
        draft = read_body(self.send_change(*lines, **values))
        return read_body(self.team.project_manager.post(f"/change-orders/{draft['id']}/submit"))

    def approve_change(self, *lines, **values):
        submission = self.submit_change(*lines, **values)
        return read_body(self.team.reviewer.post(f"/change-orders/{submission['id']}/approve", {}))

    def send_confirmation(self, change_order, **evidence):
        path = f"/change-orders/{change_order['id']}/confirm"
        return self.team.project_manager.post(path, evidence or {"signature": SIGNATURE})

    def confirm_change(self, *lines, **values):
        return read_body(self.send_confirmation(self.approve_change(*lines, **values)))

    def create_cost_body(self, amount="100", **values):
        body = {"kind": "material", "category": "Tiling", "payee": "Hongxing Tiles"}
        return body | {"amount": amount, "incurredOn": self.today.isoformat()} | values

    def send_cost(self, amount="100", **values):
        body = self.create_cost_body(amount, id=uuid4(), projectId=self.project.id, **values)
        return self.team.project_manager.post("/costs", body)

    def record_cost(self, amount="100", **values):
        return read_body(self.send_cost(amount, **values))
