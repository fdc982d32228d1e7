import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { QueryList } from '../../../shared/components/QueryList';
import { useIsAllowed } from '../../../shared/infrastructure/session/useSession';
import { DEFECT_COUNTS_QUERY } from '../../../shared/queries/inspections';
import { PICKABLE_PROJECTS_QUERY } from '../../../shared/queries/projects';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { QuickActionButton } from '../../../shared/ui/QuickActionButton';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useInspectionList } from '../hooks/useInspectionList';
import { useInspectionText } from '../locales';
import { InspectionRow } from './InspectionRow';
import { OpenRequests } from './OpenRequests';
import { UnfinishedInspections } from './UnfinishedInspections';

export function CompanyInspectionList({
  onOpenDefects,
}: {
  onOpenDefects: () => void;
}) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const canInspect = useIsAllowed('inspect');
  const { query, inspections } = useInspectionList();
  // A hidden tab stays mounted, and need not refetch until it shows.
  const subscribed = useIsFocused();
  const { data: counts } = useQuery({ ...DEFECT_COUNTS_QUERY, subscribed });
  const { data: projects = [] } = useInfiniteQuery({
    ...PICKABLE_PROJECTS_QUERY,
    enabled: canInspect,
    subscribed,
  });
  const hasInspections = inspections.length > 0;
  // The empty state has its own button; a loading or failed list does not.
  const hasQuickAction = canInspect && (hasInspections || !query.data);
  const addAction = {
    icon: Plus,
    label: t('list.add'),
    onPress: () => navigation.navigate('InspectionForm'),
  };

  const header = (
    <>
      {hasInspections && counts && (
        <Card onPress={onOpenDefects}>
          <FigureRow
            figures={[
              { label: t('list.openDefects'), value: counts.open },
              { label: t('list.filters.fixed'), value: counts.fixed },
              {
                label: t('list.overdue'),
                value: counts.overdue,
                color: counts.overdue > 0 ? 'destructive' : undefined,
              },
            ]}
          />
        </Card>
      )}
      <UnfinishedInspections projects={projects} />
      <OpenRequests />
      {hasInspections && <SectionLabel title={t('list.recent')} />}
    </>
  );

  return (
    <>
      <QueryList
        query={query}
        items={inspections}
        header={header}
        hasQuickAction={hasQuickAction}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
        renderItem={inspection => <InspectionRow inspection={inspection} />}
        empty={
          <EmptyState
            illustration="clipboard"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actions={[canInspect && addAction]}
          />
        }
      />
      {hasQuickAction && <QuickActionButton {...addAction} />}
    </>
  );
}
