import { useState } from 'react';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useQueueState } from '../../../shared/infrastructure/sync/SyncContext';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { DifferenceCard } from '../components/DifferenceCard';
import { findDifferences } from '../domain/measurementDifferences';
import { useSyncActions } from '../hooks/useSyncActions';
import { useSyncScreenText } from '../locales';

export function ConflictCopyScreen({
  route,
  navigation,
}: ScreenProps<'ConflictCopy'>) {
  const t = useSyncScreenText();
  const { formatDateTime } = useCompanyDates();
  const { applyConflictCopy, discardItem } = useSyncActions();
  const conflictCopies = useQueueState('conflictCopies');
  // A copy never changes, and must stay on screen while the screen closes after its removal.
  const [copy] = useState(() =>
    conflictCopies.find(({ id }) => id === route.params.copyId),
  );

  if (!copy) {
    return (
      <Screen header={<StackHeader title={t('conflict.title')} />}>
        <EmptyState illustration="done" title={t('conflict.resolved')} />
      </Screen>
    );
  }

  const groups = findDifferences(copy, t);
  const name = joinDetails(t('conflict.title'), copy.title);
  const closeIfDone = (isDone: boolean) => isDone && navigation.goBack();
  return (
    <Screen
      header={
        <StackHeader
          title={t('conflict.title')}
          subtitle={joinDetails(copy.title, formatDateTime(copy.capturedAt))}
        />
      }
      footer={
        <FooterBar>
          <Button
            variant="destructive"
            label={t('conflict.discard')}
            onPress={() => discardItem(copy.id, name).then(closeIfDone)}
          />
          {groups.length > 0 && (
            <Button
              label={t('conflict.apply')}
              onPress={() => applyConflictCopy(copy.id).then(closeIfDone)}
            />
          )}
        </FooterBar>
      }
    >
      {groups.length > 0 ? (
        <Notice
          message={t('conflict.explanation', {
            time: formatDateTime(copy.serverRecord.updatedAt),
          })}
        />
      ) : (
        <EmptyState
          illustration="done"
          title={t('conflict.identicalTitle')}
          message={t('conflict.identicalMessage')}
        />
      )}
      {groups.map(group => (
        <DifferenceCard key={group.id} group={group} />
      ))}
    </Screen>
  );
}
