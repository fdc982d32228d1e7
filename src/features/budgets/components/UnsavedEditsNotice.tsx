import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { isClientError } from '../../../shared/infrastructure/api/ApiError';
import { Notice } from '../../../shared/ui/Notice';
import { useConfirmDiscard } from '../../../shared/ui/useConfirmDiscard';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetAutosaves } from '../hooks/useBudgetAutosaves';
import { useBudgetText } from '../locales';

/** Says why edits are not saved. While it is mounted, the autosave keeps retrying. */
export function UnsavedEditsNotice({
  budget,
  className,
}: {
  budget: BudgetSummary;
  className?: string;
}) {
  const t = useBudgetText();
  const showError = useErrorToast();
  const confirmDiscard = useConfirmDiscard(true);
  const autosave = useBudgetAutosaves()(budget.id);
  const { edits, error } = useSyncExternalStore(
    autosave.subscribe,
    autosave.getState,
  );
  if (!error) {
    return null;
  }

  async function discardEdits() {
    if (await confirmDiscard()) {
      autosave.discardEdits();
    }
  }

  const title = t('autosave.unsaved', { count: edits.length });
  return (
    <View className={className}>
      {isClientError(error) ? (
        <Notice
          tone="destructive"
          title={title}
          message={
            budget.state === 'draft'
              ? getErrorMessage(error)
              : t('autosave.locked')
          }
          action={{ label: t('autosave.discard'), onPress: discardEdits }}
        />
      ) : (
        <Notice
          tone="warning"
          title={title}
          message={t('autosave.kept')}
          action={{
            label: t('autosave.retry'),
            onPress: () => autosave.flush().catch(showError),
          }}
        />
      )}
    </View>
  );
}
