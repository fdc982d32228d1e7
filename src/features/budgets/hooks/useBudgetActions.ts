import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useToast } from '../../../shared/ui/useToast';
import type { Budget } from '../domain/budget';
import { useBudgetText } from '../locales';
import { useBudgetAutosaves } from './useBudgetAutosaves';
import { useBudgetCreation } from './useBudgetCreation';

/** Each action but `deleteDraft` rejects with an ApiError, which its control reports. */
export function useBudgetActions(budget: Budget) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirmDeletion = useDeletion();
  const showToast = useToast();
  const createDraft = useBudgetCreation(budget.projectId);
  const getAutosave = useBudgetAutosaves();
  const autosave = getAutosave(budget.id);
  const params = { path: { budget_id: budget.id } };

  async function submitBudget() {
    await autosave.flush();
    await write(['budget'], api =>
      api.POST('/budgets/{budget_id}/submit', { params }),
    );
  }

  function approveBudget() {
    return write(['budget'], api =>
      api.POST('/budgets/{budget_id}/approve', { params, body: {} }),
    );
  }

  function rejectBudget(comment: string) {
    return write(['budget'], api =>
      api.POST('/budgets/{budget_id}/reject', { params, body: { comment } }),
    );
  }

  /** Edits that came too late for this version go into the new one. */
  async function createVersion() {
    const draft = await createDraft({ sourceId: budget.id });
    getAutosave(draft.id).addEdits(...autosave.getState().edits);
    autosave.discardEdits();
    navigation.dispatch(
      StackActions.replace('BudgetEditor', { budgetId: draft.id }),
    );
  }

  async function generateLines(templateId: string) {
    await autosave.flush();
    const { lineCount } = await write(['budget'], api =>
      api.POST('/budgets/{budget_id}/generate', {
        params,
        body: { templateId },
      }),
    );
    const count = lineCount - budget.lineCount;
    showToast(
      count > 0
        ? { message: t('add.added', { count }) }
        : { message: t('add.nothingNew'), tone: 'info' },
    );
  }

  function deleteDraft() {
    const question = {
      title: t('menu.deleteTitle', { version: budget.version }),
      message: t('menu.deleteMessage'),
    };
    return confirmDeletion(question, async () => {
      await write(['budget'], api =>
        api.DELETE('/budgets/{budget_id}', { params }),
      );
      autosave.discardEdits();
    });
  }

  return {
    submitBudget,
    approveBudget,
    rejectBudget,
    createVersion,
    generateLines,
    deleteDraft,
  };
}
