import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Customer = Schemas['Customer'];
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

export function isConvertible({ status }: Customer): boolean {
  return status === 'measured' || status === 'quoted' || status === 'signed';
}
