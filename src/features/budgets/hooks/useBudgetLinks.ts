import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useOpenDocument } from '../../../shared/hooks/useOpenDocument';
import { isEditableDraft } from '../../../shared/review/reviewable';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetText } from '../locales';
import { useBudgetAutosaves } from './useBudgetAutosaves';

/** Opens what the server derives from a budget, after saving the draft's edits. */
export function useBudgetLinks(budget: BudgetSummary) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const showError = useErrorToast();
  const { id: budgetId, version } = budget;
  const autosave = useBudgetAutosaves()(budgetId);

  function runAfterSaving(open: () => unknown): Promise<unknown> {
    const save = isEditableDraft(budget) ? autosave.flush() : Promise.resolve();
    return save.then(open).catch(showError);
  }

  function showQuotation(format: 'pdf' | 'xlsx') {
    const params = { path: { budget_id: budgetId } };
    return openDocument(t('menu.quotationTitle', { version }), api =>
      api.POST('/budgets/{budget_id}/quotation', { params, body: { format } }),
    );
  }

  return {
    openQuotation: (format: 'pdf' | 'xlsx') =>
      runAfterSaving(() => showQuotation(format)),
    openTakeOff: () =>
      runAfterSaving(() => navigation.navigate('BudgetTakeOff', { budgetId })),
    openComparison: () =>
      runAfterSaving(() =>
        navigation.navigate('BudgetComparison', { budgetId }),
      ),
    openImport: () =>
      runAfterSaving(() =>
        navigation.navigate('Import', { target: 'budget', budgetId }),
      ),
  };
}
