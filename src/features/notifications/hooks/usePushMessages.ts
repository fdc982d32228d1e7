import { useEffect } from 'react';
import type { LiveUpdates } from '../../../shared/infrastructure/live/LiveUpdates';
import { getSessionStore } from '../../../shared/infrastructure/session/SessionStore';
import {
  useMembership,
  useSession,
} from '../../../shared/infrastructure/session/useSession';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import { ServerPushGateway } from '../push/ServerPushGateway';
import { showNotificationOnce } from '../push/showNotifications';

/** A notification that the phone cannot show is still in the inbox, so failures are not reported. */
function ignoreError(): void {}

/** Shows the gateway's messages as local notifications while the user is signed in. */
export function usePushMessages(liveUpdates: LiveUpdates): void {
  const services = useDeviceServices();
  const { api } = useSession().connection;
  const userId = useMembership().user.id;

  useEffect(() => {
    const { localNotifier } = services;
    const gateway =
      services.pushGateway ?? new ServerPushGateway(api, liveUpdates);
    const unsubscribe = gateway.onMessage(message =>
      showNotificationOnce(services, message).catch(ignoreError),
    );
    gateway.register(userId).catch(ignoreError);
    localNotifier.requestPermission().catch(ignoreError);

    return () => {
      unsubscribe();
      gateway.unregister().catch(ignoreError);
      // Android also unmounts the app when it destroys the activity.
      if (getSessionStore(services).getState().status === 'signedOut') {
        localNotifier.clearNotifications().catch(ignoreError);
      }
    };
  }, [api, liveUpdates, services, userId]);
}
