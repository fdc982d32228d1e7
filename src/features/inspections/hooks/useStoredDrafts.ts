import { useIsFocused } from '@react-navigation/native';
import { useSyncQueue } from '../../../shared/infrastructure/sync/SyncContext';
import { getDraftKey, type InspectionDraft } from '../domain/checklist';

/** Returns the unfinished inspections of `projectIds` that this phone holds. */
export function useStoredDrafts(
  projectIds: readonly string[],
): InspectionDraft[] {
  const { store } = useSyncQueue();
  // Drafts publish no changes, so they are read again whenever the screen regains focus.
  useIsFocused();
  return projectIds.flatMap(
    projectId =>
      (store.getDraft(getDraftKey(projectId)) as InspectionDraft | undefined) ??
      [],
  );
}
