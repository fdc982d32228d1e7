"""A reference model of a project's money in integer cents. It shares no code with the server."""

from dataclasses import dataclass, field
from itertools import accumulate, pairwise


def divide_half_up(numerator, denominator):
    sign = -1 if numerator < 0 else 1
    return sign * ((2 * abs(numerator) + denominator) // (2 * denominator))


def truncate_intervals(lengths, limit):
    bounds = [min(bound, limit) for bound in accumulate(lengths, initial=0)]
    return [end - start for start, end in pairwise(bounds)]


@dataclass
class LedgerModel:
    subtotal: int
    discount: int
    is_signed: bool = False
    changes: dict = field(default_factory=dict)
    """Cents by id, in the order of confirmation."""
    payments: dict = field(default_factory=dict)

    @staticmethod
    def add_fee_and_tax(cents):
        """Add a fee of 8% and a tax of 3.41%."""
        cents += divide_half_up(cents * 8, 100)
        return cents + divide_half_up(cents * 341, 10_000)

    @property
    def original_amount(self):
        return self.add_fee_and_tax(self.subtotal) - self.discount

    @property
    def contract_amount(self):
        return self.original_amount + sum(self.changes.values())

    @property
    def received_amount(self):
        return sum(self.payments.values())

    def price_change(self, line_amounts):
        removed = min(self.subtotal, sum(-amount for amount in line_amounts if amount < 0))
        returned_discount = divide_half_up(self.discount * removed, self.subtotal)
        return self.add_fee_and_tax(sum(line_amounts)) + returned_discount

    def list_instalments(self):
        """Return (amount, paid) pairs.

        No stage is planned, so only the first instalment and the additions have fallen due.
        Instalments are adjacent intervals from zero: a change truncates them at the new contract
        amount, and the amount received covers them from zero.
        """
        total = self.original_amount
        amounts = [divide_half_up(total * percentage, 100) for percentage in (30, 35, 30)]
        amounts.append(total - sum(amounts))
        for change in self.changes.values():
            total += change
            if change > 0:
                amounts.insert(len(amounts) - 3, change)
            amounts = truncate_intervals(amounts, max(total, 0))
        return [*zip(amounts, truncate_intervals(amounts, self.received_amount), strict=True)]
