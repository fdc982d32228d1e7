import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Customer = Schemas['Customer'];
export type CustomerSummary = Schemas['CustomerSummary'];
export type CustomerStatus = Customer['status'];

export const CUSTOMER_STATUSES = [
  'new',
  'contacted',
  'measured',
  'quoted',
  'signed',
  'lost',
] as const;
export const CUSTOMER_SOURCES = [
  'referral',
  'walk-in',
  'online',
  'other',
] as const;

export function isConvertible({ status }: Pick<Customer, 'status'>): boolean {
  return status === 'measured' || status === 'quoted' || status === 'signed';
}

/** A lost lead has no next call, whatever its latest follow-up says. */
export function getNextCallAt(customer: CustomerSummary): string | null {
  return customer.status === 'lost' ? null : customer.nextFollowUpAt;
}
