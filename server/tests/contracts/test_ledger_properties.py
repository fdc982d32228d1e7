"""Random sequences of operations through the API, compared with `LedgerModel` after each step."""

from decimal import Decimal

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.contracts.job import Job, create_line
from tests.contracts.ledger_model import LedgerModel
from tests.support.api import read_body
from tests.support.factories import update_record

CENTS = st.integers(1, 3_000_000)
SIGNED_CENTS = st.one_of(CENTS, CENTS.map(lambda cents: -cents))
SETTINGS = settings(
    max_examples=25,
    stateful_step_count=20,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)


def convert_to_yuan(cents):
    return Decimal(cents).scaleb(-2)


def convert_to_cents(amount):
    return int(Decimal(amount) * 100)


def check_acceptance(response, *, expected):
    """Assert that `response` succeeded exactly if `expected`, and return `expected`."""
    assert response.status_code in ((200, 201) if expected else (409, 422)), response.text
    return expected


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, team):
        super().__init__()
        self.job = Job(team)

    @initialize(price=st.integers(1000, 50_000), discount=st.integers(0, 50_000))
    def approve_budget(self, price, discount):
        self.job.approve_budget(convert_to_yuan(price), "0.08", "0.0341", convert_to_yuan(discount))
        self.model = LedgerModel(subtotal=100 * price, discount=discount)

    @precondition(lambda self: not self.model.is_signed)
    @rule()
    def sign_contract(self):
        self.contract = read_body(self.job.send_signature(read_body(self.job.send_contract())))
        self.model.is_signed = True

    # Requiring change orders keeps most sequences on a signed contract.
    @precondition(lambda self: len(self.model.changes) > 3)
    @rule()
    def void_contract(self):
        read_body(self.job.send_void("contracts", self.contract))
        self.model.is_signed = False
        self.model.changes = {}

    @rule(cents=SIGNED_CENTS, kind=st.sampled_from(["deposit", "payment"]))
    def record_payment_or_refund(self, cents, kind):
        response = self.job.send_payment(
            convert_to_yuan(abs(cents)), kind=kind if cents > 0 else "refund"
        )
        if check_acceptance(response, expected=self.model.received_amount + cents >= 0):
            self.model.payments[response.json["id"]] = cents

    @precondition(lambda self: self.model.payments)
    @rule(index=st.integers(0, 20))
    def void_payment(self, index):
        self.void_entry("payments", self.model.payments, index, self.model.received_amount)

    @precondition(lambda self: self.model.is_signed)
    @rule(line_amounts=st.lists(SIGNED_CENTS, min_size=1, max_size=3))
    def confirm_change_order(self, line_amounts):
        lines = [
            create_line(1 if cents > 0 else -1, convert_to_yuan(abs(cents)))
            for cents in line_amounts
        ]
        response = self.job.send_confirmation(self.job.approve_change(*lines))
        change = self.model.price_change(line_amounts)
        if check_acceptance(response, expected=self.model.contract_amount + change >= 0):
            self.model.changes[response.json["id"]] = change

    @precondition(lambda self: self.model.changes)
    @rule(index=st.integers(0, 20))
    def void_change_order(self, index):
        self.void_entry("change-orders", self.model.changes, index, self.model.contract_amount)

    def void_entry(self, collection, entries, index, total):
        entry_id = [*entries][index % len(entries)]
        response = self.job.send_void(collection, {"id": entry_id})
        if check_acceptance(response, expected=total - entries[entry_id] >= 0):
            del entries[entry_id]

    @invariant()
    def compare_ledger(self):
        ledger, model = self.job.get_ledger(), self.model
        instalments = [
            (convert_to_cents(each["amount"]), convert_to_cents(each["paidAmount"]))
            for each in ledger["instalments"]
        ]
        assert convert_to_cents(ledger["receivedAmount"]) == model.received_amount
        if not model.is_signed:
            assert (ledger["contractAmount"], ledger["balance"], instalments) == (None, None, [])
            return
        assert convert_to_cents(ledger["contractAmount"]) == model.contract_amount
        assert convert_to_cents(ledger["balance"]) == model.contract_amount - model.received_amount
        assert instalments == model.list_instalments()
        assert sum(amount for amount, _ in instalments) == model.contract_amount

    @precondition(lambda self: self.model.is_signed)
    @rule()
    def compare_other_outputs(self):
        admin, path = self.job.team.admin, f"/projects/{self.job.project.id}"
        contract_amount = convert_to_yuan(self.model.contract_amount)
        received_amount = convert_to_yuan(self.model.received_amount)
        balance = contract_amount - received_amount
        for each_path in (path, f"{path}/cost-summary"):
            assert read_body(admin.get(each_path))["contractAmount"] == str(contract_amount)
        assert (
            f"Contract amount ¥{contract_amount:,} Received ¥{received_amount:,} "
            f"{'Refund due' if balance < 0 else 'Outstanding'} ¥{abs(balance):,}"
        ) in self.job.read_settlement_text()


def test_random_operations_agree_with_the_ledger_model(team):
    update_record(team.company, language="en")

    run_state_machine_as_test(lambda: LedgerMachine(team), settings=SETTINGS)
