import { useIsFocused } from '@react-navigation/native';
import { useSyncQueue } from '../../../shared/infrastructure/sync/SyncContext';

/** Returns whether the phone holds unfinished changes under `draftKey`. */
export function useHasDraft(draftKey: string): boolean {
  // Drafts are not observable, so the caller renders again when the editor above it closes.
  useIsFocused();
  return useSyncQueue().store.getDraft(draftKey) !== undefined;
}
