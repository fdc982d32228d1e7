import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { getBudgetQuery } from '../../../shared/queries/budgets';
import type { Budget } from '../domain/budget';

export type DraftContent = Pick<
  Schemas['BudgetCreation'],
  'sourceId' | 'templateId'
>;

/** Returns a function that creates the project's next draft. It rejects with an ApiError. */
export function useBudgetCreation(
  projectId: string,
): (content: DraftContent) => Promise<Budget> {
  const write = useApiWrite();
  const { queryClient } = useSession();
  return async function createDraft(content) {
    const body = { id: createUuid(), projectId, ...content };
    const draft = await write(['budget'], api =>
      api.POST('/budgets', { body }),
    );
    queryClient.setQueryData(getBudgetQuery(draft.id).queryKey, draft);
    return draft;
  };
}
