import { useSyncQueue } from '../../../shared/infrastructure/sync/SyncContext';
import { useToast } from '../../../shared/ui/useToast';
import { useSyncScreenText } from '../locales';

/** Returns a function that drains the queue without waiting for the backoff, and reports a failure. */
export function useSyncNow(): () => Promise<void> {
  const t = useSyncScreenText();
  const showToast = useToast();
  const { consumer, store } = useSyncQueue();
  return async () => {
    await consumer.drainQueue();
    if (store.getSnapshot().entries.some(entry => !entry.failure)) {
      showToast({ message: t('stillPending'), tone: 'warning' });
    }
  };
}
