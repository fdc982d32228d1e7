import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { ScreenProps } from '../../../shared/navigation/types';
import { DueDateBadge } from '../../../shared/repairs/DueDateBadge';
import { ProjectLinkRow } from '../../../shared/repairs/ProjectLinkRow';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { InspectionRequest } from '../domain/inspections';
import { useRequestQuery } from '../hooks/useListedRecordQuery';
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
  const query = useRequestQuery(route.params.requestId);
  return (
    <QueryScreen query={query} title={t('request.title')}>
      {request => <RequestDetail request={request} />}
    </QueryScreen>
  );
}

function RequestDetail({ request }: { request: InspectionRequest }) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const { formatDateTime } = useCompanyDates();
  const cancelRequest = useRequestCancellation(request);
  const { project, state, inspectionId } = request;
  const isActive = state === 'open' && project.stage !== 'cancelled';
  const actions = isActive ? request.allowedActions : [];

  function startInspection() {
    navigation.navigate('InspectionForm', {
      projectId: project.id,
      stageId: request.stageId ?? undefined,
      requestId: request.id,
    });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('request.title')}
          subtitle={project.name}
          trailing={
            <StatusBadge
              label={t(`request.states.${state}`)}
              tone={STATE_TONES[state]}
            />
          }
        />
      }
      footer={
        actions.includes('inspect') && (
          <FooterBar>
            <Button
              icon={ClipboardCheck}
              label={t('request.inspect')}
              onPress={startInspection}
            />
          </FooterBar>
        )
      }
    >
      <View className="items-start gap-2">
        <Text role="heading" variant="figure">
          {request.stageName ?? t('wholeProject')}
        </Text>
        {request.note ? <Text selectable>{request.note}</Text> : null}
        {isActive && <DueDateBadge dueDate={request.dueDate} />}
      </View>
      <RowGroup>
        <KeyValueRow
          label={t('request.requester')}
          value={request.requester.displayName}
        />
        <KeyValueRow
          label={t('request.requestedAt')}
          value={formatDateTime(request.createdAt)}
        />
        <KeyValueRow
          label={t('request.inspector')}
          value={request.inspector?.displayName ?? t('request.anyInspector')}
        />
      </RowGroup>
      <ProjectLinkRow project={project} />
      {inspectionId && (
        <Button
          variant="secondary"
          label={t('viewInspection')}
          onPress={() =>
            navigation.navigate('InspectionDetail', { inspectionId })
          }
        />
      )}
      {actions.includes('cancel') && (
        <Button
          variant="destructive"
          label={t('request.cancel')}
          onPress={cancelRequest}
        />
      )}
    </Screen>
  );
}
