import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { QueryContent } from '../../../shared/components/QueryContent';
import { type Project } from '../../../shared/domain/projects';
import { getUnresolvedDefectsQuery } from '../../../shared/queries/inspections';
import { ShowMoreButton } from '../../../shared/repairs/ShowMoreButton';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type { Defect } from '../domain/inspections';
import { useInspectionList } from '../hooks/useInspectionList';
import { useInspectionText } from '../locales';
import { DefectRow } from './DefectRow';
import { InspectionActions } from './InspectionActions';
import { InspectionRow } from './InspectionRow';
import { OpenRequests } from './OpenRequests';
import { UnfinishedInspections } from './UnfinishedInspections';

export function InspectionsSection({ project }: { project: Project }) {
  const t = useInspectionText();
  const projectId = project.id;
  const { query, inspections } = useInspectionList(projectId);
  const defectsQuery = useInfiniteQuery(getUnresolvedDefectsQuery(projectId));

  return (
    <>
      <InspectionActions project={project} />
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
