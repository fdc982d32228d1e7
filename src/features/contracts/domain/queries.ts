import {
  createPagedQuery,
  createQuery,
} from '../../../shared/infrastructure/query/queryKeys';

export const SCHEDULE_QUERY = createQuery('/instalment-schedule', {});

export function getContractQuery(contractId: string) {
  return createQuery('/contracts/{contract_id}', {
    path: { contract_id: contractId },
  });
}

export function getContractLinesQuery(contractId: string) {
  return createQuery('/contracts/{contract_id}/lines', {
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

export function getChangeOrderQuery(changeOrderId: string) {
  return createQuery('/change-orders/{change_order_id}', {
    path: { change_order_id: changeOrderId },
  });
}

export function getCostsQuery(projectId: string) {
  return createPagedQuery('/costs', { query: { projectId } });
}

export function getCostQuery(costId: string) {
  return createQuery('/costs/{cost_id}', { path: { cost_id: costId } });
}

export function getCostSummaryQuery(projectId: string) {
  return createQuery('/projects/{project_id}/cost-summary', {
    path: { project_id: projectId },
  });
}
