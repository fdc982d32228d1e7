import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/shared/infrastructure/api/types';
import { unwrap, type Member } from './api';

export function createCustomer(
  owner: Member,
  fields: Partial<Schemas['CustomerCreation']> = {},
) {
  const body = {
    id: randomUUID(),
    name: 'Wang Lei',
    phone: '13800138000',
    ...fields,
  };
  return unwrap(owner.api.POST('/customers', { body }));
}

/** Books a visit for now. `member` must be the customer's owner and a designer. */
export function bookOwnVisit(member: Member, customerId: string) {
  const body = {
    id: randomUUID(),
    customerId,
    designerId: member.user.id,
    at: new Date().toISOString(),
  };
  return unwrap(member.api.POST('/appointments', { body }));
}
