/** Whose queue it is. Each combination has its own keys. */
export interface SyncScope {
  serverUrl: string;
  companyId: string;
  userId: string;
}

type Collection = 'entry' | 'conflict' | 'receipt' | 'draft';

const NAMESPACE = 'sync';

export function getKeyPrefix(scope: SyncScope, collection: Collection): string {
  const server = encodeURIComponent(scope.serverUrl);
  return `${NAMESPACE}/${collection}/${server}/${scope.companyId}/${scope.userId}/`;
}

/** Returns whether `storageKey` holds unsent work of any user. */
export function isUnsentWorkKey(storageKey: string): boolean {
  return (
    storageKey.startsWith(`${NAMESPACE}/`) &&
    !storageKey.startsWith(`${NAMESPACE}/receipt/`)
  );
}
