import type { Schemas } from '../../../shared/infrastructure/api/types';

export type AlbumEntry = Schemas['AlbumEntry'];
export type AlbumGrouping = 'stage' | 'room';

export interface AlbumGroup {
  key: string;
  /** The stage's or room's name. It is empty for a group that `placeholder` names. */
  name: string;
  placeholder: 'beforeConstruction' | 'afterHandover' | 'noStage' | 'noRoom';
  entries: AlbumEntry[];
}

function identifyGroup(
  entry: AlbumEntry,
  grouping: AlbumGrouping,
): Omit<AlbumGroup, 'entries'> {
  if (grouping === 'room') {
    return {
      key: `room/${entry.roomName}`,
      name: entry.roomName,
      placeholder: 'noRoom',
    };
  }
  const placeholder =
    entry.source === 'measurement'
      ? 'beforeConstruction'
      : entry.source === 'warranty_ticket'
      ? 'afterHandover'
      : 'noStage';
  return {
    key: entry.stageId ?? placeholder,
    name: entry.stageName,
    placeholder,
  };
}

/** Keeps the order of `entries`, except that photos without a room come last. */
export function groupAlbumEntries(
  entries: readonly AlbumEntry[],
  grouping: AlbumGrouping,
): AlbumGroup[] {
  const groupsByKey = new Map<string, AlbumGroup>();
  for (const entry of entries) {
    const identity = identifyGroup(entry, grouping);
    const group = groupsByKey.get(identity.key) ?? { ...identity, entries: [] };
    group.entries.push(entry);
    groupsByKey.set(group.key, group);
  }
  const groups = [...groupsByKey.values()];
  return grouping === 'room'
    ? [
        ...groups.filter(({ name }) => name),
        ...groups.filter(({ name }) => !name),
      ]
    : groups;
}

export function countPhotos(entries: readonly AlbumEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.photos.length, 0);
}
