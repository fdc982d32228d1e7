import { useEffect, useMemo, type ReactNode } from 'react';
import { i18n } from '../../../shared/infrastructure/i18n/i18n';
import { LiveUpdates } from '../../../shared/infrastructure/live/LiveUpdates';
import { invalidateKinds } from '../../../shared/infrastructure/query/invalidation';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { useNotificationPresses } from '../hooks/useNotificationPresses';
import { usePushMessages } from '../hooks/usePushMessages';

/** Keeps the screens current, shows notifications, and opens the record of a pressed one. */
export function LiveUpdatesProvider({ children }: { children: ReactNode }) {
  const session = useSession();
  const liveUpdates = useMemo(() => new LiveUpdates(session), [session]);
  useEffect(() => liveUpdates.start(), [liveUpdates]);
  usePushMessages(liveUpdates);
  useNotificationPresses();

  // The server translates notifications, so the cached ones are in the previous language.
  useEffect(() => {
    const refetchInbox = () =>
      invalidateKinds(session.queryClient, ['notification']);
    i18n.on('languageChanged', refetchInbox);
    return () => i18n.off('languageChanged', refetchInbox);
  }, [session]);

  return children;
}
