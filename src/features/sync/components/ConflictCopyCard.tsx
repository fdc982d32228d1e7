import { useNavigation } from '@react-navigation/native';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ConflictCopy } from '../../../shared/infrastructure/sync/queue/records';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';
import { findDifferences } from '../domain/measurementDifferences';
import { useSyncScreenText } from '../locales';
import { WriteCard } from './WriteCard';

export function ConflictCopyCard({ copy }: { copy: ConflictCopy }) {
  const t = useSyncScreenText();
  const navigation = useNavigation();
  const names = findDifferences(copy, t)
    .map(group => group.title)
    .join(t('conflict.nameSeparator'));
  return (
    <WriteCard write={copy}>
      <Notice
        tone="violet"
        icon={GitCompare}
        title={t('conflict.title')}
        message={
          names
            ? t('conflict.summary', { names })
            : t('conflict.identicalMessage')
        }
      />
      <Button
        variant="secondary"
        label={t('conflict.compare')}
        onPress={() => navigation.navigate('ConflictCopy', { copyId: copy.id })}
      />
    </WriteCard>
  );
}
