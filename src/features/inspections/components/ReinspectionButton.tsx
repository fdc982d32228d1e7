import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useIsAllowed } from '../../../shared/infrastructure/session/useSession';
import { Button } from '../../../shared/ui/Button';
import { getOutcome, type Inspection } from '../domain/inspections';
import { useInspectionText } from '../locales';

/** Repeats the stage and checklist of an inspection that was not passed. Renders nothing for any other. */
export function ReinspectionButton({ inspection }: { inspection: Inspection }) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const canInspect =
    useIsAllowed('inspect') && inspection.project.stage !== 'cancelled';
  if (!canInspect || getOutcome(inspection) !== 'notPassed') {
    return null;
  }
  const { projectId, stageId, templateId } = inspection;
  return (
    <Button
      variant="secondary"
      icon={RotateCcw}
      label={t('detail.reinspect')}
      onPress={() =>
        navigation.navigate('InspectionForm', {
          projectId,
          stageId,
          templateId: templateId ?? undefined,
        })
      }
    />
  );
}
