import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Send from 'lucide-react-native/icons/send';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { isProjectActionAvailable } from '../../../shared/domain/projects';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { getOpenInspectionRequestsQuery } from '../../../shared/queries/inspections';
import { DueDateBadge } from '../../../shared/repairs/DueDateBadge';
import { Button } from '../../../shared/ui/Button';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type { StageContext } from '../domain/stage';
import { useProgressText } from '../locales';
import { InspectionBadge } from './stageBadges';

type Props = Pick<StageContext, 'project' | 'stage'>;

/** The stage's requests, latest inspection, unverified defects and inspection actions. Renders nothing without any. */
export function StageQualityRows({ project, stage }: Props) {
  const t = useProgressText();
  const navigation = useNavigation();
  const { data: projectRequests = [] } = useInfiniteQuery(
    getOpenInspectionRequestsQuery(project.id),
  );
  const requests = projectRequests.filter(
    ({ stageId }) => stageId === stage.id,
  );
  const { latestInspection, unresolvedDefects } = stage;
  const hasRows = requests.length > 0 || latestInspection !== null;
  const hasStarted = stage.state !== 'pending';
  const canInspect = hasStarted && isProjectActionAvailable(project, 'inspect');
  const canRequest =
    hasStarted &&
    requests.length === 0 &&
    isProjectActionAvailable(project, 'request_inspection');
  const params = { projectId: project.id, stageId: stage.id };
  if (!hasRows && !canInspect && !canRequest) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('stage.quality')} />
      {hasRows && (
        <RowGroup>
          {requests.map(request => (
            <RequestRow key={request.id} request={request} />
          ))}
          {latestInspection && <InspectionRow inspection={latestInspection} />}
          {unresolvedDefects.map(({ id, itemText }) => (
            <ListRow
              key={id}
              leading={<IconTile {...RECORD_APPEARANCE.defect} />}
              title={itemText}
              subtitle={t('stage.unverifiedDefect')}
              onPress={() =>
                navigation.navigate('DefectDetail', { defectId: id })
              }
            />
          ))}
        </RowGroup>
      )}
      {canInspect && (
        <Button
          variant="secondary"
          icon={ClipboardCheck}
          label={t('stage.inspect')}
          onPress={() => navigation.navigate('InspectionForm', params)}
        />
      )}
      {canRequest && (
        <Button
          variant="secondary"
          icon={Send}
          label={t('stage.requestInspection')}
          onPress={() => navigation.navigate('InspectionRequestForm', params)}
        />
      )}
    </>
  );
}

function RequestRow({ request }: { request: Schemas['InspectionRequest'] }) {
  const t = useProgressText();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Send} />}
      title={t('stage.inspectionRequested')}
      onPress={() =>
        navigation.navigate('InspectionRequest', { requestId: request.id })
      }
    >
      <DueDateBadge dueDate={request.dueDate} />
    </ListRow>
  );
}

function InspectionRow({
  inspection,
}: {
  inspection: Schemas['StageInspection'];
}) {
  const t = useProgressText();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile {...RECORD_APPEARANCE.inspection} />}
      title={t('stage.latestInspection')}
      onPress={() =>
        navigation.navigate('InspectionDetail', { inspectionId: inspection.id })
      }
    >
      <InspectionBadge inspection={inspection} />
    </ListRow>
  );
}
