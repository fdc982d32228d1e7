import { createQuery } from '../../../shared/infrastructure/query/queryKeys';

export const SCHEDULE_QUERY = createQuery('/instalment-schedule', {});

export function getContractQuery(contractId: string) {
  return createQuery('/contracts/{contract_id}', {
    path: { contract_id: contractId },
  });
}

export function getInstalmentQuery(instalmentId: string) {
  return createQuery('/instalments/{instalment_id}', {
    path: { instalment_id: instalmentId },
  });
}

export function getPaymentQuery(paymentId: string) {
  return createQuery('/payments/{payment_id}', {
    path: { payment_id: paymentId },
  });
}
