import type { RecordKind } from '../infrastructure/api/types';
import type { RootRoutes, RouteName } from './types';

export type Route = {
  [Name in RouteName]: { name: Name; params: RootRoutes[Name] };
}[RouteName];

const ROUTE_FACTORIES: { [Kind in RecordKind]?: (id: string) => Route } = {
  customer: customerId => ({ name: 'CustomerDetail', params: { customerId } }),
  appointment: appointmentId => ({
    name: 'VisitDetail',
    params: { appointmentId },
  }),
  measurement: measurementId => ({
    name: 'Measurement',
    params: { measurementId },
  }),
  project: projectId => ({ name: 'ProjectDetail', params: { projectId } }),
  design: designId => ({ name: 'DesignDetail', params: { designId } }),
  budget: budgetId => ({ name: 'BudgetEditor', params: { budgetId } }),
  stage: stageId => ({ name: 'StageDetail', params: { stageId } }),
  inspection: inspectionId => ({
    name: 'InspectionDetail',
    params: { inspectionId },
  }),
  inspection_request: requestId => ({
    name: 'InspectionRequest',
    params: { requestId },
  }),
  defect: defectId => ({ name: 'DefectDetail', params: { defectId } }),
  warranty_ticket: ticketId => ({
    name: 'WarrantyTicketDetail',
    params: { ticketId },
  }),
  contract: contractId => ({ name: 'ContractDetail', params: { contractId } }),
  cost: costId => ({ name: 'CostForm', params: { costId } }),
  change_order: changeOrderId => ({
    name: 'ChangeOrderDetail',
    params: { changeOrderId },
  }),
  payment: paymentId => ({ name: 'PaymentDetail', params: { paymentId } }),
  instalment: instalmentId => ({
    name: 'InstalmentDetail',
    params: { instalmentId },
  }),
};

/** Returns the screen of a record, or undefined for a kind that has none. */
export function getRecordRoute(
  kind: RecordKind,
  id: string,
): Route | undefined {
  return ROUTE_FACTORIES[kind]?.(id);
}
