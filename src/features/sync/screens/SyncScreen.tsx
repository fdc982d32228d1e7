import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { useQueueState } from '../../../shared/infrastructure/sync/SyncContext';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ConflictCopyCard } from '../components/ConflictCopyCard';
import { FailedEntryCard } from '../components/FailedEntryCard';
import { MoveEntrySheet, type Move } from '../components/MoveEntrySheet';
import { PendingEntryCard } from '../components/PendingEntryCard';
import { UnreadableItemCard } from '../components/UnreadableItemCard';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSyncNow } from '../hooks/useSyncNow';
import { useSyncRows, type SyncRow } from '../hooks/useSyncRows';
import { useSyncScreenText } from '../locales';

export function SyncScreen() {
  const t = useSyncScreenText();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();
  const { rows, pendingCount } = useSyncRows();
  const retryError = useQueueState('retryError');
  const [move, setMove] = useState<Move | null>(null);

  function renderNotice() {
    if (!isOnline) {
      return (
        <Notice
          icon={CloudOff}
          title={t('offline.title')}
          message={t('offline.message')}
        />
      );
    }
    return (
      pendingCount > 0 &&
      hasErrorCode(retryError, 'server_storage_full') && (
        <Notice
          tone="warning"
          title={getErrorMessage(retryError)}
          message={t('stillPending')}
        />
      )
    );
  }

  function renderRow(row: SyncRow) {
    switch (row.type) {
      case 'section':
        return (
          <SectionLabel
            title={t(row.section)}
            tone={row.section === 'waiting' ? 'neutral' : 'destructive'}
          />
        );
      case 'pending':
        return <PendingEntryCard entry={row.entry} />;
      case 'failed':
        return (
          <FailedEntryCard
            entry={row.entry}
            onMove={() => setMove({ entry: row.entry })}
          />
        );
      case 'conflict':
        return <ConflictCopyCard copy={row.copy} />;
      case 'unreadable':
        return <UnreadableItemCard id={row.id} />;
    }
  }

  return (
    <Screen
      body="list"
      header={<StackHeader title={t('title')} />}
      footer={
        pendingCount > 0 && (
          <FooterBar>
            <Button icon={RefreshCw} label={t('syncNow')} onPress={syncNow} />
          </FooterBar>
        )
      }
    >
      <PagedList
        layout="cards"
        items={rows}
        getKey={row => row.id}
        getItemType={row => row.type}
        renderItem={renderRow}
        onRefresh={syncNow}
        header={renderNotice()}
        empty={
          <EmptyState
            illustration="done"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {move && <MoveEntrySheet move={move} onChange={setMove} />}
    </Screen>
  );
}
