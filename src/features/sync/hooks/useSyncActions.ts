import { useErrorToast } from '../../../shared/errors/useErrorToast';
import type { Entry } from '../../../shared/infrastructure/sync/queue/records';
import { useSyncQueue } from '../../../shared/infrastructure/sync/SyncContext';
import type { Route } from '../../../shared/navigation/getRecordRoute';
import { useOpenRoute } from '../../../shared/navigation/useOpenRoute';
import {
  useConfirmation,
  type ConfirmationRequest,
} from '../../../shared/ui/useConfirmation';
import { moveToParent, type Parent } from '../domain/moveToParent';
import { useSyncScreenText } from '../locales';

/** What the user can do with queued work. Each promise resolves with whether it was done. */
export function useSyncActions() {
  const t = useSyncScreenText();
  const queue = useSyncQueue();
  const confirm = useConfirmation();
  const showError = useErrorToast();
  const openRoute = useOpenRoute();

  async function runAction(
    action: () => Promise<void>,
    confirmation?: ConfirmationRequest,
  ) {
    if (confirmation && !(await confirm(confirmation))) {
      return false;
    }
    try {
      await action();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return {
    retryEntry: (entry: Entry) => runAction(() => queue.retryEntry(entry.id)),
    // `useEnqueueWrite` accepted the stored route as a Route.
    editEntry: (entry: Entry) => openRoute(entry.editRoute as Route),
    moveEntry: (entry: Entry, parent: Parent) =>
      runAction(() => queue.moveEntry(entry.id, moveToParent(entry, parent))),
    applyConflictCopy: (copyId: string) =>
      runAction(() => queue.applyConflictCopy(copyId), {
        title: t('conflict.applyTitle'),
        message: t('conflict.applyMessage'),
        confirmLabel: t('conflict.applyConfirm'),
      }),
    /** `name` tells the user what will be deleted. */
    discardItem: (id: string, name: string) =>
      runAction(() => queue.discardItem(id), {
        title: t('discardTitle', { name }),
        message: t('discardMessage'),
        confirmLabel: t('discardConfirm'),
        isDestructive: true,
      }),
  };
}
