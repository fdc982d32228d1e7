import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { ScreenProps } from '../../../shared/navigation/types';
import { DueDateBadge } from '../../../shared/repairs/DueDateBadge';
import { SiteSection } from '../../../shared/repairs/SiteSection';
import { Avatar } from '../../../shared/ui/Avatar';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { InspectionRequest } from '../domain/inspections';
import { useRequestQuery } from '../hooks/useListedRecordQuery';
import { useLocalInspectionIds } from '../hooks/useLocalInspectionIds';
import { useRequestCancellation } from '../hooks/useRequestCancellation';
import { useInspectionText } from '../locales';

const STATE_TONES = {
  open: 'info',
  done: 'success',
  cancelled: 'neutral',
} as const;

export function RequestDetailScreen({
  route,
}: ScreenProps<'InspectionRequest'>) {
  const t = useInspectionText();
  const { requestId } = route.params;
  const query = useRequestQuery(requestId);
  const inspectionId = useLocalInspectionIds(query.dataUpdatedAt).get(
    requestId,
  );
  return (
    <QueryScreen query={query} title={t('request.title')}>
      {request => (
        <RequestDetail
          request={
            inspectionId ? { ...request, state: 'done', inspectionId } : request
          }
          onRefresh={() => query.refetch()}
        />
      )}
    </QueryScreen>
  );
}

interface Props {
  request: InspectionRequest;
  onRefresh: () => unknown;
}

function RequestDetail({ request, onRefresh }: Props) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const cancelRequest = useRequestCancellation(request);
  const { project, state, inspectionId } = request;
  const isActive = state === 'open' && project.stage !== 'cancelled';
  const actions = isActive ? request.allowedActions : [];

  function startInspection() {
    navigation.navigate('InspectionForm', {
      projectId: project.id,
      stageId: request.stageId,
      requestId: request.id,
    });
  }

  const footer = (
    <FooterBar>
      {actions.includes('cancel') && (
        <Button
          variant="secondary"
          label={t('request.cancel')}
          onPress={cancelRequest}
        />
      )}
      {actions.includes('inspect') && (
        <Button label={t('request.inspect')} onPress={startInspection} />
      )}
      {inspectionId !== null && (
        <Button
          label={t('viewInspection')}
          onPress={() =>
            navigation.navigate('InspectionDetail', { inspectionId })
          }
        />
      )}
    </FooterBar>
  );
  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <StackHeader title={t('request.title')} subtitle={project.name} />
      }
      footer={(actions.length > 0 || inspectionId !== null) && footer}
    >
      <View className="gap-1.5">
        <Text role="heading" variant="figure">
          {request.stageName ?? t('wholeProject')}
        </Text>
        {request.note ? <Text selectable>{request.note}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <StatusBadge
            label={t(`request.states.${state}`)}
            tone={STATE_TONES[state]}
          />
          {isActive && <DueDateBadge dueDate={request.dueDate} />}
        </View>
      </View>
      <RequestPeople request={request} />
      <SiteSection project={project} />
    </Screen>
  );
}

function RequestPeople({
  request: { requester, inspector, createdAt },
}: Pick<Props, 'request'>) {
  const t = useInspectionText();
  const { formatDateTime } = useCompanyDates();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={requester.displayName} />}
        title={requester.displayName}
        subtitle={joinDetails(
          t('request.requestedAt'),
          formatDateTime(createdAt),
        )}
      />
      {inspector ? (
        <ListRow
          leading={<Avatar name={inspector.displayName} />}
          title={inspector.displayName}
          subtitle={t('request.inspector')}
        />
      ) : (
        <ListRow
          leading={<IconTile {...RECORD_APPEARANCE.user} />}
          title={t('request.anyInspector')}
          subtitle={t('request.everyInspectorNotified')}
        />
      )}
    </RowGroup>
  );
}
