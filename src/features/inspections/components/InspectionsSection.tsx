import { useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { QueryContent } from '../../../shared/components/QueryContent';
import {
  isProjectActionAvailable,
  type Project,
} from '../../../shared/domain/projects';
import { getUnresolvedDefectsQuery } from '../../../shared/queries/inspections';
import { ShowMoreButton } from '../../../shared/repairs/ShowMoreButton';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type { Defect } from '../domain/inspections';
import { useInspectionList } from '../hooks/useInspectionList';
import { useInspectionText } from '../locales';
import { DefectRow } from './DefectRow';
import { InspectionRow } from './InspectionRow';
import { OpenRequests } from './OpenRequests';
import { UnfinishedInspections } from './UnfinishedInspections';

export function InspectionsSection({ project }: { project: Project }) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const projectId = project.id;
  const { query, inspections } = useInspectionList(projectId);
  const defectsQuery = useInfiniteQuery(getUnresolvedDefectsQuery(projectId));
  const canInspect = isProjectActionAvailable(project, 'inspect');

  return (
    <>
      <UnfinishedInspections projects={[project]} />
      {(query.data || defectsQuery.data) && (
        <UnresolvedDefects query={defectsQuery} />
      )}
      <OpenRequests projectId={projectId} />
      {inspections.length > 0 ? (
        <>
          <SectionLabel title={t('list.title')} />
          <RowGroup>
            {inspections.map(inspection => (
              <InspectionRow
                key={inspection.id}
                inspection={inspection}
                isInProject
              />
            ))}
          </RowGroup>
          <ShowMoreButton query={query} />
        </>
      ) : (
        <QueryContent query={query}>
          {() => (
            <EmptyState
              isCompact
              illustration="clipboard"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          )}
        </QueryContent>
      )}
      {canInspect && (
        <Button
          icon={Plus}
          label={t('list.add')}
          onPress={() => navigation.navigate('InspectionForm', { projectId })}
        />
      )}
      {isProjectActionAvailable(project, 'request_inspection') && (
        <Button
          variant={canInspect ? 'secondary' : 'primary'}
          icon={Send}
          label={t('request.add')}
          onPress={() =>
            navigation.navigate('InspectionRequestForm', { projectId })
          }
        />
      )}
    </>
  );
}

function UnresolvedDefects({
  query,
}: {
  query: UseInfiniteQueryResult<Defect[]>;
}) {
  const t = useInspectionText();
  return (
    <QueryContent query={query}>
      {defects =>
        defects.length > 0 && (
          <>
            <SectionLabel title={t('list.unresolvedDefects')} />
            <RowGroup>
              {defects.map(defect => (
                <DefectRow
                  key={defect.id}
                  defect={defect}
                  subtitle={defect.note}
                />
              ))}
            </RowGroup>
            <ShowMoreButton query={query} />
          </>
        )
      }
    </QueryContent>
  );
}
