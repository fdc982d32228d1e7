import { randomUUID } from 'node:crypto';
import type {
  JsonObject,
  NewWrite,
  QueuedKind,
} from '../../../src/shared/infrastructure/sync/queue/records';
import type { SyncScope } from '../../../src/shared/infrastructure/sync/queue/storageKeys';
import { unwrap, type Member } from '../api';
import { createRoom } from '../measurements';
import { getServerUrl } from '../startServer';
import type { Site } from './createSite';

export async function fetchScope({ api, user }: Member): Promise<SyncScope> {
  const { membership } = await unwrap(api.GET('/me'));
  return {
    serverUrl: getServerUrl(),
    companyId: membership!.company.id,
    userId: user.id,
  };
}

export function createWrite(
  kind: QueuedKind,
  body: JsonObject,
  overrides: Partial<NewWrite> = {},
): NewWrite {
  return {
    kind,
    recordId: randomUUID(),
    body,
    baseUpdatedAt: null,
    capturedAt: new Date().toISOString(),
    title: 'Wang Lei',
    subtitle: '',
    editRoute: { name: 'Sync', params: {} },
    ...overrides,
  };
}

/** Sets the room's length to 4.15 m on the server, and returns an edit to 4.2 m of the version before. */
export async function createConflictingEdit(
  { api }: Member,
  { measurement, customer }: Site,
): Promise<NewWrite> {
  const { id, updatedAt } = measurement;
  const room = createRoom({ id: measurement.rooms[0].id });
  await unwrap(
    api.PATCH('/measurements/{measurement_id}', {
      params: { path: { measurement_id: id } },
      body: { updatedAt, rooms: [{ ...room, lengthM: '4.15' }] },
    }),
  );
  const openings = [{ kind: 'door', widthM: '0.9', heightM: '2.1' }];
  const rooms = [
    { ...room, lengthM: '4.2', openings },
    createRoom({ name: 'Study', lengthM: '3' }),
  ];
  return createWrite(
    'measurement',
    { customerId: customer.id, rooms },
    { recordId: id, baseUpdatedAt: updatedAt, title: customer.name },
  );
}
