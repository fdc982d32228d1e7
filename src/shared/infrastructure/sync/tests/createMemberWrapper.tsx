import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { DeviceServicesContext } from '../../../ports/DeviceServices';
import { UiProvider } from '../../../ui/UiProvider';
import { ServerConnection } from '../../api/ServerConnection';
import { createQueryClient } from '../../query/createQueryClient';
import { SessionContext } from '../../session/useSession';
import { SyncQueue } from '../queue/SyncQueue';
import { SyncQueueContext } from '../SyncContext';
import { SCOPE } from './QueueFixture';

/** Starts an app whose queue is loaded and not connected. Reassign `services.fetch` to answer requests. */
export async function createMemberWrapper(services = createFakeServices()) {
  services.fetch = () => Promise.reject(new Error('Network request failed.'));
  const { serverUrl } = SCOPE;
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  const connection = new ServerConnection(
    services,
    serverUrl,
    tokens,
    () => {},
  );
  const queryClient = createQueryClient(connection.api);
  const session = {
    serverUrl,
    connection,
    queryClient,
    signOut: async () => {},
  };
  const queue = new SyncQueue(services, SCOPE);
  await queue.store.ensureLoaded();

  const wrapper = ({ children }: { children: ReactNode }) => (
    <DeviceServicesContext value={services}>
      <SessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <SyncQueueContext value={queue}>
            <UiProvider>
              <NavigationContainer>{children}</NavigationContainer>
            </UiProvider>
          </SyncQueueContext>
        </QueryClientProvider>
      </SessionContext>
    </DeviceServicesContext>
  );
  return { wrapper, services, session, queue };
}
