import { useRef } from 'react';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';

/**
 * Returns `sendEdit(record, send)`, which passes the `updatedAt` that the form opened with, so
 * that a refetch cannot hide a colleague's edit. After that conflict has been reported once,
 * saving again replaces the colleague's edit.
 */
export function useBaseVersion(initialUpdatedAt: string | undefined) {
  const baseVersionRef = useRef(initialUpdatedAt);
  return function sendEdit<Data>(
    record: { updatedAt: string },
    send: (updatedAt: string) => Promise<Data>,
  ): Promise<Data> {
    return send(baseVersionRef.current ?? record.updatedAt).catch(error => {
      if (hasErrorCode(error, 'stale_write')) {
        baseVersionRef.current = undefined;
      }
      throw error;
    });
  };
}
