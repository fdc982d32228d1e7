import { createQuery } from '../../../shared/infrastructure/query/queryKeys';

export function getChangeOrderQuery(changeOrderId: string) {
  return createQuery('/change-orders/{change_order_id}', {
    path: { change_order_id: changeOrderId },
  });
}

export function getContractLinesQuery(contractId: string) {
  return createQuery('/contracts/{contract_id}/lines', {
    path: { contract_id: contractId },
  });
}
