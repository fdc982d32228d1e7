import { useNavigation } from '@react-navigation/native';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { useCompanyDates } from '../../hooks/useCompanyDates';
import { Notice } from '../../ui/Notice';
import { useSyncText } from './locales';
import { useQueueState } from './SyncContext';

/** One note for each conflict copy of a record. */
export function ConflictCopyNotice({
  recordId,
}: {
  recordId: string | undefined;
}) {
  const t = useSyncText();
  const navigation = useNavigation();
  const { formatDateTime } = useCompanyDates();
  return useQueueState('conflictCopies')
    .filter(copy => copy.recordId === recordId)
    .map(copy => (
      <Notice
        key={copy.id}
        tone="violet"
        icon={GitCompare}
        title={t('conflictCopy.title', {
          time: formatDateTime(copy.capturedAt),
        })}
        message={t('conflictCopy.message')}
        action={{
          label: t('conflictCopy.action'),
          onPress: () =>
            navigation.navigate('ConflictCopy', { copyId: copy.id }),
        }}
      />
    ));
}
