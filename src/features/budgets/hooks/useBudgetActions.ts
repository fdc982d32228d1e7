import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useToast } from '../../../shared/ui/useToast';
import type { Budget } from '../domain/budget';
import { useBudgetText } from '../locales';
import { useBudgetAutosaves } from './useBudgetAutosaves';
import { useBudgetCopy } from './useBudgetCopy';

/** Each action but `deleteDraft` rejects with an ApiError, which its control reports. */
export function useBudgetActions(budget: Budget) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirmDeletion = useDeletion();
  const showToast = useToast();
  const copyBudget = useBudgetCopy(budget);
  const autosave = useBudgetAutosaves()(budget.id);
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

  async function createVersion() {
    const budgetId = await copyBudget();
    navigation.dispatch(StackActions.replace('BudgetEditor', { budgetId }));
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
