import { useErrorToast } from '../../../shared/errors/useErrorToast';
import {
  isClientError,
  unwrapResult,
} from '../../../shared/infrastructure/api/ApiError';
import { invalidateKinds } from '../../../shared/infrastructure/query/invalidation';
import type { Session } from '../../../shared/infrastructure/session/SessionStore';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { useSyncQueue } from '../../../shared/infrastructure/sync/SyncContext';
import { getBudgetQuery } from '../../../shared/queries/budgets';
import { BudgetAutosave, type AutosavePorts } from '../domain/BudgetAutosave';
import type { BudgetEdit } from '../domain/edits';

/** An autosave outlives its screen, so that a save finishes after the user leaves. */
const autosavesBySession = new WeakMap<Session, Map<string, BudgetAutosave>>();

function createServerPorts(
  { connection, queryClient }: Session,
  budgetId: string,
): Omit<AutosavePorts, 'storeEdits'> {
  const query = getBudgetQuery(budgetId);
  const params = { path: { budget_id: budgetId } };
  return {
    readBudget: () => queryClient.ensureQueryData(query),
    sendUpdate: body =>
      unwrapResult(
        connection.api.PATCH('/budgets/{budget_id}', { params, body }),
      ).catch(error => {
        // A refusal may mean that the draft was submitted or deleted, which the screen must show.
        if (isClientError(error)) {
          void invalidateKinds(queryClient, ['budget']);
        }
        throw error;
      }),
    async cacheBudget(budget) {
      // A read that started before the save would bring back the older copy.
      const wasReading = queryClient.isFetching(query) > 0;
      await queryClient.cancelQueries(query);
      queryClient.setQueryData(query.queryKey, budget);
      // A cancelled read may have been for a colleague's later change, so it is repeated.
      void invalidateKinds(
        queryClient,
        ['budget'],
        wasReading ? undefined : query.queryKey,
      );
    },
  };
}

/** Returns a function that gives the one autosave of a budget. */
export function useBudgetAutosaves(): (budgetId: string) => BudgetAutosave {
  const session = useSession();
  const { store } = useSyncQueue();
  const showError = useErrorToast();

  function createAutosave(budgetId: string): BudgetAutosave {
    const draftKey = `budget/${budgetId}`;
    function storeEdits(edits: readonly BudgetEdit[]) {
      const write =
        edits.length > 0
          ? store.saveDraft(draftKey, edits)
          : store.deleteDraft(draftKey);
      write.catch(showError);
    }
    // Only `storeEdits` writes under `draftKey`.
    const storedEdits = store.getDraft(draftKey) as BudgetEdit[] | undefined;
    return new BudgetAutosave(
      { ...createServerPorts(session, budgetId), storeEdits },
      storedEdits ?? [],
    );
  }

  return function getAutosave(budgetId) {
    const autosaves =
      autosavesBySession.get(session) ?? new Map<string, BudgetAutosave>();
    const autosave = autosaves.get(budgetId) ?? createAutosave(budgetId);
    autosavesBySession.set(session, autosaves.set(budgetId, autosave));
    return autosave;
  };
}
