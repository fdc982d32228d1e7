import vectors from '../../../../test-vectors/change-orders.json';
import { calculateChangeTotals } from '../domain/changeOrders';

test.each(vectors.changeOrders)('$name', ({ lines, expected }) => {
  expect(calculateChangeTotals(lines, vectors.contract)).toEqual(expected);
});

test('a contract that was recorded from an amount returns no discount', () => {
  const contract = { ...vectors.contract, subtotal: '0.00', discount: '0.00' };

  const totals = calculateChangeTotals(
    [{ qty: '-1', unitPrice: '100' }],
    contract,
  );

  expect(totals.returnedDiscount).toBe('0.00');
});
