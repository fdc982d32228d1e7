import {
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
} from '@tanstack/react-query';
import { QueryList } from '../../../shared/components/QueryList';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getSiteLogsQuery } from '../../../shared/queries/progress';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { DelayRows } from '../components/DelayRows';
import { SiteLogContent } from '../components/SiteLogContent';
import { StageFooter } from '../components/StageFooter';
import { StageMenu } from '../components/StageMenu';
import { StageQualityRows } from '../components/StageQualityRows';
import { StageSummaryCard } from '../components/StageSummaryCard';
import type { StageContext } from '../domain/stage';
import {
  useSiteLogEntries,
  type SiteLogEntry,
} from '../hooks/useSiteLogEntries';
import { useStageActions } from '../hooks/useStageActions';
import { useStageQuery } from '../hooks/useStageQuery';
import { useProgressText } from '../locales';

export function StageDetailScreen({
  route: { params },
}: ScreenProps<'StageDetail'>) {
  const t = useProgressText();
  const query = useStageQuery(params.stageId, params.projectId);
  usePrefetchInfiniteQuery(getSiteLogsQuery(params.stageId));
  return (
    <QueryScreen query={query} title={t('stage.title')}>
      {context => (
        <StageDetail context={context} refetchStage={query.refetch} />
      )}
    </QueryScreen>
  );
}

interface DetailProps {
  context: StageContext;
  refetchStage: () => unknown;
}

function StageDetail({ context, refetchStage }: DetailProps) {
  const t = useProgressText();
  const { project, stages, stage } = context;
  const actions = useStageActions(project, stages);
  const siteLogsQuery = useInfiniteQuery(getSiteLogsQuery(stage.id));
  const siteLogs = useSiteLogEntries(
    stage.id,
    siteLogsQuery.data ?? [],
    siteLogsQuery.dataUpdatedAt,
  );

  return (
    <Screen
      body="list"
      header={
        <StackHeader
          title={stage.name}
          subtitle={project.name}
          actions={<StageMenu context={context} actions={actions} />}
        />
      }
      footer={
        actions.canManage && <StageFooter context={context} actions={actions} />
      }
    >
      <QueryList<SiteLogEntry>
        query={siteLogsQuery}
        items={siteLogs}
        layout="cards"
        onRefresh={() => Promise.all([refetchStage(), siteLogsQuery.refetch()])}
        header={
          <>
            <StageSummaryCard context={context} actions={actions} />
            <StageQualityRows project={project} stage={stage} />
            <DelayRows stages={[stage]} />
            <SectionLabel title={t('siteLog.listTitle')} />
          </>
        }
        renderItem={siteLog => (
          <Card>
            <SiteLogContent siteLog={siteLog} />
          </Card>
        )}
        empty={
          <EmptyState
            isCompact
            illustration="clipboard"
            title={t('siteLog.emptyTitle')}
            message={t('siteLog.emptyMessage')}
          />
        }
      />
      {actions.sheet}
    </Screen>
  );
}
