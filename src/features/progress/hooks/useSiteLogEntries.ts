import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import type { SyncStatus } from '../../../shared/infrastructure/sync/localWrites';
import { useOverlaidList } from '../../../shared/infrastructure/sync/useLocalWrites';
import type { Photo } from '../../../shared/media/photo';

export interface SiteLogEntry
  extends Pick<Schemas['SiteLog'], 'id' | 'text' | 'roomName' | 'createdAt'> {
  author: { displayName: string };
  photos: readonly Photo[];
  syncStatus?: SyncStatus;
}

/** Returns the site logs of `stageId` that are still on this phone, followed by `siteLogs`. */
export function useSiteLogEntries(
  stageId: string,
  siteLogs: readonly Schemas['SiteLog'][],
  dataUpdatedAt: number,
): SiteLogEntry[] {
  const { user } = useMembership();
  return useOverlaidList<'siteLog', SiteLogEntry>('siteLog', {
    items: siteLogs,
    dataUpdatedAt,
    isInList: body => body.stageId === stageId,
    createItem: ({
      id,
      capturedAt,
      body: { text = '', roomName = '', photos = [] },
    }) => ({
      id,
      text,
      roomName,
      photos,
      author: user,
      createdAt: capturedAt,
    }),
  });
}
