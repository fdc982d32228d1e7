import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { getBudgetQuery } from '../../../shared/queries/budgets';
import { isEditableDraft } from '../../../shared/review/reviewable';
import { applyEdits } from '../domain/edits';
import { getComparisonQuery } from '../domain/queries';
import { useBudgetAutosaves } from './useBudgetAutosaves';

/** Returns the query of a budget, whose `data` includes the edits that are not saved yet. */
export function useEditedBudget(budgetId: string) {
  const {
    data: savedBudget,
    error,
    refetch,
  } = useQuery(getBudgetQuery(budgetId));
  // Starts with the budget's first request, so that a reviewer's summary does not wait for it.
  useQuery({
    ...getComparisonQuery(budgetId),
    enabled: !savedBudget,
    notifyOnChangeProps: [],
  });
  const autosave = useBudgetAutosaves()(budgetId);
  const saveState = useSyncExternalStore(autosave.subscribe, autosave.getState);
  const data = useMemo(
    () =>
      savedBudget && isEditableDraft(savedBudget)
        ? applyEdits(savedBudget, saveState.edits)
        : savedBudget,
    [savedBudget, saveState.edits],
  );
  return { query: { data, error, refetch }, saveState };
}
