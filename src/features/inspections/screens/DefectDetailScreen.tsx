import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { MAX_LINE_NOTE_LENGTH } from '../../../shared/forms/fieldSchemas';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import type { ScreenProps } from '../../../shared/navigation/types';
import { DueDateBadge } from '../../../shared/repairs/DueDateBadge';
import { PhotoNoteSheet } from '../../../shared/repairs/PhotoNoteSheet';
import { SiteSection } from '../../../shared/repairs/SiteSection';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { TextField } from '../../../shared/ui/TextField';
import { CriticalBadge, DefectStateBadge } from '../components/badges';
import { DefectHistory } from '../components/DefectHistory';
import { DefectPhotos } from '../components/DefectPhotos';
import { isUnresolved, type Defect } from '../domain/inspections';
import { useDefectActions } from '../hooks/useDefectActions';
import { useDefectQuery } from '../hooks/useListedRecordQuery';
import { useInspectionText } from '../locales';

export function DefectDetailScreen({ route }: ScreenProps<'DefectDetail'>) {
  const t = useInspectionText();
  const query = useDefectQuery(route.params.defectId);
  return (
    <QueryScreen query={query} title={t('defect.title')}>
      {defect => (
        <DefectDetail
          key={defect.id}
          defect={defect}
          onRefresh={() => query.refetch()}
        />
      )}
    </QueryScreen>
  );
}

function DefectDetail({
  defect,
  onRefresh,
}: {
  defect: Defect;
  onRefresh: () => unknown;
}) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const reopeningSheet = useDisclosure();
  const { canFix, canDecide, fixForm, verifyFix, reopenDefect } =
    useDefectActions(defect);
  const { inspectionId, project, state } = defect;

  const footer = (
    <FooterBar>
      {canFix && (
        <Button
          icon={Wrench}
          label={t('defect.fix')}
          onPress={fixForm.submit}
        />
      )}
      {canDecide && (
        <Button
          variant="secondary"
          label={t('defect.reopen')}
          onPress={reopeningSheet.open}
        />
      )}
      {canDecide && (
        <Button icon={Check} label={t('defect.verify')} onPress={verifyFix} />
      )}
    </FooterBar>
  );

  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <StackHeader
          title={t('defect.title')}
          subtitle={project.name}
          trailing={<DefectStateBadge state={state} />}
        />
      }
      footer={(canFix || canDecide) && footer}
    >
      <DefectHeading defect={defect} />
      {canFix && <ReopeningNotice defect={defect} />}
      <DefectPhotos
        defect={defect}
        fixField={canFix ? fixForm.photoFieldProps : undefined}
      />
      {canFix && (
        <TextField
          label={t('defect.fixComment')}
          placeholder={t('optional')}
          multiline
          maxLength={MAX_LINE_NOTE_LENGTH}
          {...fixForm.noteFieldProps}
        />
      )}
      {isUnresolved(defect) && !canFix && !canDecide && (
        <Notice tone="neutral" message={t(getReadOnlyReasonKey(defect))} />
      )}
      <SectionLabel
        title={t('defect.history')}
        action={{
          label: t('viewInspection'),
          onPress: () =>
            navigation.navigate('InspectionDetail', { inspectionId }),
        }}
      />
      <DefectHistory defect={defect} />
      <SiteSection project={project} />
      <PhotoNoteSheet
        {...reopeningSheet.props}
        draftKey={`defectReopening/${defect.id}`}
        title={t('defect.reopenTitle')}
        noteLabel={t('defect.reopenComment')}
        maxNoteLength={MAX_LINE_NOTE_LENGTH}
        photoLabel={t('defect.reopenPhoto')}
        maxPhotoCount={1}
        submitLabel={t('defect.reopenTitle')}
        onSubmit={reopenDefect}
      />
    </Screen>
  );
}

function getReadOnlyReasonKey({ project, state }: Defect) {
  if (project.stage === 'cancelled') {
    return 'projectCancelled';
  }
  return state === 'open' ? 'defect.awaitsFix' : 'defect.awaitsVerification';
}

function DefectHeading({ defect }: { defect: Defect }) {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="figure">
        {defect.itemText}
      </Text>
      <Text selectable>{defect.note}</Text>
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        {isUnresolved(defect) && <DueDateBadge dueDate={defect.dueDate} />}
        {defect.isCritical && <CriticalBadge />}
      </View>
    </View>
  );
}

/** Renders nothing unless the latest event is a reopening. */
function ReopeningNotice({ defect: { events } }: { defect: Defect }) {
  const t = useInspectionText();
  const { kind, actorName, comment } = events[events.length - 1];
  return (
    kind === 'reopened' && (
      <Notice
        tone="warning"
        icon={RotateCcw}
        title={t('defect.reopenedBy', { name: actorName })}
        message={comment}
      />
    )
  );
}
