import { useNewVersion } from '../../../shared/review/useNewVersion';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetAutosaves } from './useBudgetAutosaves';
import { useBudgetCreation } from './useBudgetCreation';

/** Returns a function that copies `source` into the project's draft, and gives the draft's id. */
export function useBudgetCopy(source: BudgetSummary): () => Promise<string> {
  const createDraft = useBudgetCreation(source.projectId);
  const createOrFindDraft = useNewVersion();
  const getAutosave = useBudgetAutosaves();

  return async function copyBudget() {
    const draftId = await createOrFindDraft(() =>
      createDraft({ sourceId: source.id }),
    );
    // Edits that were not saved before `source` was submitted go into the draft.
    const sourceAutosave = getAutosave(source.id);
    getAutosave(draftId).addEdits(...sourceAutosave.getState().edits);
    sourceAutosave.discardEdits();
    return draftId;
  };
}
