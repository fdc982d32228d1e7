import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/shared/infrastructure/api/types';
import { unwrap, type Member } from './api';

/** Creates the customer Sun Hao, whose phone is 13800138000, ready for conversion. */
export async function createMeasuredCustomer(owner: Member) {
  const id = randomUUID();
  await unwrap(
    owner.api.POST('/customers', {
      body: {
        id,
        name: 'Sun Hao',
        phone: '13800138000',
        address: 'Riverside 12-1803',
      },
    }),
  );
  return unwrap(
    owner.api.POST('/customers/{customer_id}/change-status', {
      params: { path: { customer_id: id } },
      body: { status: 'measured' },
    }),
  );
}

export async function createProject(
  owner: Member,
  fields: Partial<Schemas['ProjectCreation']> = {},
) {
  const customer = await createMeasuredCustomer(owner);
  const body = {
    id: randomUUID(),
    customerId: customer.id,
    name: customer.address,
    ...fields,
  };
  return unwrap(owner.api.POST('/projects', { body }));
}
