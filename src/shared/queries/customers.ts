import type { paths } from '../infrastructure/api/schema.generated';
import {
  createPagedQuery,
  createQuery,
} from '../infrastructure/query/queryKeys';

type CustomerFilter = paths['/customers']['get']['parameters']['query'];
type VisitFilter = paths['/appointments']['get']['parameters']['query'];

export function getCustomersQuery(filter: CustomerFilter) {
  return createPagedQuery('/customers', { query: filter });
}

export function getCustomerQuery(customerId: string) {
  return createQuery('/customers/{customer_id}', {
    path: { customer_id: customerId },
  });
}

export function getCustomerTimelineQuery(customerId: string) {
  return createPagedQuery('/activity', {
    query: { customerId, isTimeline: true },
  });
}

export function getBookedVisitsQuery(filter: VisitFilter) {
  return createQuery('/appointments', {
    query: { ...filter, state: 'booked', limit: 100 },
  });
}

export function getVisitQuery(appointmentId: string) {
  return createQuery('/appointments/{appointment_id}', {
    path: { appointment_id: appointmentId },
  });
}
