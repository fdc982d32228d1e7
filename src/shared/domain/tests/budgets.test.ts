import vectors from '../../../../test-vectors/calculations.json';
import { calculateLineAmount, calculateTotals } from '../budgets';

test.each(vectors.budgets)(
  'budget vector: $name',
  ({ lines, feeRate, taxRate, expected }) => {
    const amounts = lines.map(line =>
      calculateLineAmount(line.qty, line.unitPrice),
    );

    const totals = calculateTotals(amounts, feeRate, taxRate);

    expect({ amounts, ...totals }).toEqual(expected);
  },
);
