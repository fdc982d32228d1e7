import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/shared/infrastructure/api/types';
import { unwrap, type Member } from './api';

export async function signContract({ api }: Member, projectId: string) {
  const id = randomUUID();
  await unwrap(
    api.POST('/contracts', {
      body: { id, projectId, signingDate: '2024-03-01', durationDays: 90 },
    }),
  );
  return unwrap(
    api.POST('/contracts/{contract_id}/sign', {
      params: { path: { contract_id: id } },
      body: {
        signature: [
          [
            [0.2, 0.5],
            [0.8, 0.5],
          ],
        ],
      },
    }),
  );
}

export function recordPayment(
  { api }: Member,
  projectId: string,
  fields: Partial<Schemas['PaymentCreation']> = {},
) {
  const body = {
    id: randomUUID(),
    projectId,
    amount: '1000',
    method: 'wechat' as const,
    paidOn: '2024-03-05',
    ...fields,
  };
  return unwrap(api.POST('/payments', { body }));
}

export const COST_FIELDS = {
  kind: 'labour',
  category: 'Tiling',
  payee: 'Old Chen',
  amount: '100',
  incurredOn: '2024-03-05',
} as const;

export function recordCost(
  { api }: Member,
  projectId: string,
  fields: Partial<Schemas['CostCreation']> = {},
) {
  const body = { ...COST_FIELDS, id: randomUUID(), projectId, ...fields };
  return unwrap(api.POST('/costs', { body }));
}
