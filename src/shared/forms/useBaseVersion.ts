import { useEffect, useRef } from 'react';
import { hasErrorCode } from '../infrastructure/api/ApiError';

type VersionedRecord = { updatedAt: string } & Record<string, unknown>;

/** A field that the record does not have cannot be compared, so it counts as changed. */
function isFieldUnchanged(
  name: string,
  base: VersionedRecord,
  current: VersionedRecord,
): boolean {
  return (
    name in base && JSON.stringify(base[name]) === JSON.stringify(current[name])
  );
}

/**
 * Returns `sendEdit(record, changes, send)`, which adds `updatedAt` to `changes`. If a colleague
 * has changed one of the same fields, it is the version that the form opened with, so the server
 * answers `stale_write` even after a refetch. Saving again then replaces the colleague's edit.
 *
 * `isFormCurrent` is true while the form shows the latest values of `latestRecord`.
 */
export function useBaseVersion(
  latestRecord: VersionedRecord | undefined,
  isFormCurrent = false,
) {
  const baseRef = useRef(latestRecord);
  useEffect(() => {
    if (isFormCurrent) {
      baseRef.current = latestRecord;
    }
  }, [isFormCurrent, latestRecord]);

  return function sendEdit<Changes extends object, Data>(
    record: VersionedRecord,
    changes: Changes,
    send: (body: Changes & { updatedAt: string }) => Promise<Data>,
  ): Promise<Data> {
    const base = baseRef.current ?? record;
    const canUseLatest =
      Date.parse(record.updatedAt) >= Date.parse(base.updatedAt) &&
      Object.keys(changes).every(name => isFieldUnchanged(name, base, record));
    const { updatedAt } = canUseLatest ? record : base;
    return send({ ...changes, updatedAt }).catch(error => {
      if (hasErrorCode(error, 'stale_write')) {
        baseRef.current = error.body.currentRecord as VersionedRecord;
      }
      throw error;
    });
  };
}
