import {
  FILE_REQUEST_TIMEOUT_MS,
  getRequestTimeoutMs,
  REQUEST_TIMEOUT_MS,
} from '../requestTimeouts';

test.each([
  ['/exports/price-list', FILE_REQUEST_TIMEOUT_MS],
  ['/imports/1/preview', FILE_REQUEST_TIMEOUT_MS],
  ['/imports/1/confirm', FILE_REQUEST_TIMEOUT_MS],
  ['/budgets/1/quotation?language=zh', FILE_REQUEST_TIMEOUT_MS],
  ['/prefix/inspections/1/report', FILE_REQUEST_TIMEOUT_MS],
  ['/change-orders/1/confirm', REQUEST_TIMEOUT_MS],
  ['/reports/summary', REQUEST_TIMEOUT_MS],
  ['/customers?searchText=/exports/company', REQUEST_TIMEOUT_MS],
])('%s times out after %i ms', (path, expectedTimeoutMs) => {
  expect(getRequestTimeoutMs(`https://mortise.test${path}`)).toBe(
    expectedTimeoutMs,
  );
});
