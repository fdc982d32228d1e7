import { useCallback } from 'react';
import { unwrapResult, type ApiResult } from '../api/ApiError';
import type { Api, RecordKind } from '../api/types';
import { useSession } from '../session/useSession';
import { invalidateKinds } from './invalidation';

const MAX_REFETCH_WAIT_MS = 1500;

function waitWithTimeout(
  promise: Promise<void>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Returns `write(changedKinds, send)`, which sends an online-only write and refetches what it
 * changed. It rejects with an ApiError.
 */
export function useApiWrite() {
  const { connection, queryClient } = useSession();
  return useCallback(
    async function write<Data>(
      changedKinds: readonly RecordKind[],
      send: (api: Api) => Promise<ApiResult<Data>>,
    ): Promise<Data> {
      const data = await unwrapResult(send(connection.api)).catch(error => {
        // A refusal often means that the screen shows an outdated record. A write whose
        // response was lost may have committed, and the socket skips this session's writes.
        void invalidateKinds(queryClient, changedKinds);
        throw error;
      });
      const refetch = invalidateKinds(queryClient, changedKinds);
      // Waiting keeps the button busy until the screen is current. After a deletion, the
      // caller must leave the screen before its record fails to refetch.
      if (data !== undefined) {
        await waitWithTimeout(refetch, MAX_REFETCH_WAIT_MS);
      }
      return data;
    },
    [connection, queryClient],
  );
}
