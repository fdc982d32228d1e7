import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { unwrapResult } from '../../../shared/infrastructure/api/ApiError';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { isEditableDraft } from '../../../shared/review/reviewable';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetText } from '../locales';
import { useBudgetAutosaves } from './useBudgetAutosaves';

/** Opens what the server derives from a budget, after saving the draft's edits. */
export function useBudgetLinks(budget: BudgetSummary) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const { api } = useSession().connection;
  const showError = useErrorToast();
  const { id: budgetId, version } = budget;
  const autosave = useBudgetAutosaves()(budgetId);

  function runAfterSaving(open: () => unknown): Promise<unknown> {
    const save = isEditableDraft(budget) ? autosave.flush() : Promise.resolve();
    return save.then(open).catch(showError);
  }

  async function showQuotation(format: 'pdf' | 'xlsx') {
    const params = { path: { budget_id: budgetId } };
    const { key } = await unwrapResult(
      api.POST('/budgets/{budget_id}/quotation', { params, body: { format } }),
    );
    navigation.navigate('DocumentViewer', {
      mediaKey: key,
      title: t('menu.quotationTitle', { version }),
    });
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
