import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useOpenDocument } from '../../../shared/hooks/useOpenDocument';
import type { LocalWrite } from '../../../shared/infrastructure/sync/localWrites';
import { SyncStatusBadge } from '../../../shared/infrastructure/sync/SyncStatusBadge';
import {
  useLocalWrite,
  useQueuedWrite,
} from '../../../shared/infrastructure/sync/useLocalWrites';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getInspectionQuery } from '../../../shared/queries/inspections';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { InspectionMenu } from '../components/InspectionMenu';
import { InspectionResults } from '../components/InspectionResults';
import { ReinspectionButton } from '../components/ReinspectionButton';
import { ScoreCard } from '../components/ScoreCard';
import { createLocalOverview, type Inspection } from '../domain/inspections';
import { useProjectName } from '../hooks/useProjectName';
import { useInspectionText } from '../locales';

export function InspectionDetailScreen({
  route,
}: ScreenProps<'InspectionDetail'>) {
  const t = useInspectionText();
  const { inspectionId } = route.params;
  const isQueued = Boolean(useQueuedWrite('inspection', inspectionId));
  const query = useQuery({
    ...getInspectionQuery(inspectionId),
    enabled: !isQueued,
  });
  const write = useLocalWrite('inspection', inspectionId, query);
  if (write) {
    return <LocalInspection write={write} />;
  }
  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {inspection => (
        <ServerInspection
          inspection={inspection}
          onRefresh={() => query.refetch()}
        />
      )}
    </QueryScreen>
  );
}

function LocalInspection({ write }: { write: LocalWrite<'inspection'> }) {
  const t = useInspectionText();
  const { body, syncStatus } = write;
  const projectName = useProjectName(body.projectId);
  return (
    <Screen
      header={
        <StackHeader
          title={body.templateName}
          subtitle={projectName}
          trailing={<SyncStatusBadge status={syncStatus} />}
        />
      }
    >
      <ScoreCard
        inspection={createLocalOverview(write)}
        results={body.results}
      />
      {syncStatus !== 'synced' && (
        <Notice
          tone={syncStatus === 'failed' ? 'destructive' : 'info'}
          message={t(`detail.sync.${syncStatus}`)}
        />
      )}
      <InspectionResults {...body} defects={[]} />
    </Screen>
  );
}

function ServerInspection({
  inspection,
  onRefresh,
}: {
  inspection: Inspection;
  onRefresh: () => unknown;
}) {
  const t = useInspectionText();
  const openDocument = useOpenDocument();

  function openReport() {
    return openDocument(t('detail.report'), api =>
      api.POST('/inspections/{inspection_id}/report', {
        params: { path: { inspection_id: inspection.id } },
      }),
    );
  }

  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <StackHeader
          title={inspection.templateName}
          subtitle={inspection.project.name}
          actions={<InspectionMenu inspection={inspection} />}
        />
      }
      footer={
        <FooterBar>
          <Button
            icon={FileText}
            label={t('detail.report')}
            onPress={openReport}
          />
        </FooterBar>
      }
    >
      {inspection.voidedAt && (
        <Notice
          tone="neutral"
          title={t('detail.voidNotice')}
          message={inspection.voidReason}
        />
      )}
      <ScoreCard inspection={inspection} results={inspection.results} />
      <ReinspectionButton inspection={inspection} />
      <InspectionResults {...inspection} />
    </Screen>
  );
}
