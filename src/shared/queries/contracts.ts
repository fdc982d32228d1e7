import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '../infrastructure/api/types';
import { createQuery } from '../infrastructure/query/queryKeys';

/** A project's contract, instalments, change orders, payments and balance. */
export function getLedgerQuery(projectId: string) {
  return createQuery('/projects/{project_id}/ledger', {
    path: { project_id: projectId },
  });
}

export function isInstalmentDue({
  status,
}: Schemas['InstalmentSummary']): boolean {
  return status === 'due' || status === 'overdue';
}

/** Returns an empty list until the ledger has loaded. */
export function useUnpaidDueInstalments(
  projectId: string,
): Schemas['InstalmentSummary'][] {
  const { data: ledger } = useQuery(getLedgerQuery(projectId));
  return ledger?.instalments.filter(isInstalmentDue) ?? [];
}
