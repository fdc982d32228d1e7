import FolderInput from 'lucide-react-native/icons/folder-input';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { ApiError } from '../../../shared/infrastructure/api/ApiError';
import type { Entry } from '../../../shared/infrastructure/sync/queue/records';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';
import { canMoveEntry, PARENT_KINDS } from '../domain/moveToParent';
import { useSyncActions } from '../hooks/useSyncActions';
import { useSyncScreenText } from '../locales';
import { WriteCard } from './WriteCard';

interface Props {
  entry: Entry;
  onMove: () => void;
}

export function FailedEntryCard({ entry, onMove }: Props) {
  const t = useSyncScreenText();
  const { retryEntry, editEntry, discardItem } = useSyncActions();
  const parentKind = PARENT_KINDS[entry.kind];
  const { status, code = 'unknown', details } = entry.failure ?? {};
  // Without its parent, an entry fails every retry and its form cannot open.
  const isParentDeleted = code === 'not_found';
  const reason = isParentDeleted
    ? t(`parentDeleted.${parentKind}`)
    : getErrorMessage(
        new ApiError(status ?? 0, { code, details, message: code }),
      );
  const name = joinDetails(t(`kinds.${entry.kind}`), entry.title);

  return (
    <WriteCard write={entry}>
      <Notice tone="destructive" message={reason} />
      {canMoveEntry(entry) && (
        <Button
          icon={FolderInput}
          label={t(`move.${parentKind}`)}
          onPress={onMove}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {!isParentDeleted && (
          <>
            <Button
              variant="secondary"
              className="grow"
              label={t('retry')}
              onPress={() => retryEntry(entry)}
            />
            <Button
              variant="secondary"
              className="grow"
              label={t('edit')}
              onPress={() => editEntry(entry)}
            />
          </>
        )}
        <Button
          variant="destructive"
          className="grow"
          label={t('discard')}
          onPress={() => discardItem(entry.id, name)}
        />
      </View>
    </WriteCard>
  );
}
