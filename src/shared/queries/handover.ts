import {
  createPagedQuery,
  createQuery,
} from '../infrastructure/query/queryKeys';

export const HANDOVER_TERMS_QUERY = createQuery('/handovers/terms', {});

/** `items` holds the project's handover, or nothing. */
export function getHandoversQuery(projectId: string) {
  return createQuery('/handovers', { query: { projectId } });
}

export function getWarrantyTicketsQuery(projectId: string) {
  return createPagedQuery('/warranty-tickets', { query: { projectId } });
}

export function getWarrantyTicketQuery(ticketId: string) {
  return createQuery('/warranty-tickets/{ticket_id}', {
    path: { ticket_id: ticketId },
  });
}
