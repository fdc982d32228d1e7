import type {
  ConflictCopy,
  Entry,
} from '../../../shared/infrastructure/sync/queue/records';
import { useQueueState } from '../../../shared/infrastructure/sync/SyncContext';

export type SyncRow = { id: string } & (
  | { type: 'section'; section: 'needsAttention' | 'waiting' }
  | { type: 'pending' | 'failed'; entry: Entry }
  | { type: 'conflict'; copy: ConflictCopy }
  | { type: 'unreadable' }
);

/** Returns the rows of the Sync screen: what needs the user first, then what is waiting. */
export function useSyncRows() {
  const entries = useQueueState('entries');
  const conflictCopies = useQueueState('conflictCopies');
  const unreadableIds = useQueueState('unreadableIds');

  const problemRows: SyncRow[] = [
    ...entries
      .filter(entry => entry.failure)
      .map(entry => ({ id: entry.id, type: 'failed' as const, entry })),
    ...conflictCopies.map(copy => ({
      id: `copy-${copy.id}`,
      type: 'conflict' as const,
      copy,
    })),
    ...unreadableIds.map(id => ({ id, type: 'unreadable' as const })),
  ];
  const pendingRows: SyncRow[] = entries
    .filter(entry => !entry.failure)
    .map(entry => ({ id: entry.id, type: 'pending', entry }));

  return {
    rows: [
      ...createSection('needsAttention', problemRows),
      ...createSection('waiting', pendingRows),
    ],
    pendingCount: pendingRows.length,
  };
}

function createSection(
  section: 'needsAttention' | 'waiting',
  rows: SyncRow[],
): SyncRow[] {
  return rows.length > 0
    ? [{ id: section, type: 'section', section }, ...rows]
    : [];
}
