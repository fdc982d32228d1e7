import { sendUpload } from '../../media/sendUpload';
import { getUploadId } from '../../media/storePhoto';
import type { Unsubscribe } from '../../ports/system';
import type { MemberContext } from '../session/useSession';
import { getSyncQueue, type SyncQueue } from './queue/SyncQueue';
import type { SyncTransport } from './queue/transport';

type Context = Pick<MemberContext, 'services' | 'session'>;

export function getMemberQueue({
  services,
  session,
  membership,
}: MemberContext): SyncQueue {
  return getSyncQueue(services, {
    serverUrl: session.serverUrl,
    companyId: membership.company.id,
    userId: membership.user.id,
  });
}

/** Lets `queue` send through the session until the returned function is called. */
export function connectQueue(queue: SyncQueue, context: Context): Unsubscribe {
  const transport = createTransport(context);
  queue.consumer.connectTransport(transport);
  return () => queue.consumer.disconnectTransport(transport);
}

/** Sends the member's queued writes, with or without a React tree. */
export async function drainSyncQueue(context: MemberContext): Promise<void> {
  const queue = getMemberQueue(context);
  const disconnectQueue = connectQueue(queue, context);
  await queue.consumer.drainQueue();
  disconnectQueue();
}

function createTransport({ services, session }: Context): SyncTransport {
  const { connection, serverUrl } = session;
  return {
    async sendWrite({ method, path, idempotencyKey, json }) {
      const response = await connection.fetch(
        new Request(serverUrl + path, {
          method,
          headers: {
            'Content-Type': 'application/json',
            'Idempotency-Key': idempotencyKey,
          },
          body: json,
        }),
      );
      return { status: response.status, body: await response.text() };
    },
    uploadPhoto: (photo, onProgress) =>
      sendUpload(services.fileStore, connection, {
        fileName: photo.fileName,
        mimeType: photo.mimeType,
        fields: { id: getUploadId(photo) },
        onProgress,
      }),
  };
}
