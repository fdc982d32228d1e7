import { showNewNotifications } from '../../features/notifications';
import {
  applyPreferences,
  loadPreferences,
} from '../../shared/infrastructure/preferences/preferences';
import { getSessionStore } from '../../shared/infrastructure/session/SessionStore';
import { ME_QUERY } from '../../shared/infrastructure/session/useSession';
import { drainSyncQueue } from '../../shared/infrastructure/sync/memberQueue';
import type { DeviceServices } from '../../shared/ports/DeviceServices';

/** Sends queued work and shows new notifications. It also runs headless, with no React tree. */
export async function runBackgroundTask(
  services: DeviceServices,
): Promise<void> {
  const store = getSessionStore(services);
  await store.restoreSession();
  const state = store.getState();
  if (state.status !== 'signedIn') {
    return;
  }
  const { session } = state;
  const { membership } = await session.queryClient.ensureQueryData(ME_QUERY);
  if (membership) {
    await applyPreferences(services, await loadPreferences(services));
    await Promise.allSettled([
      drainSyncQueue({ services, session, membership }),
      showNewNotifications({ services, session, membership }),
    ]);
  }
}
