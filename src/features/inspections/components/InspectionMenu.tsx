import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import type { Inspection } from '../domain/inspections';
import { useInspectionText } from '../locales';

export function InspectionMenu({ inspection }: { inspection: Inspection }) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const voidSheet = useDisclosure();
  const { projectId, templateName } = inspection;
  const canVoid =
    inspection.allowedActions.includes('void') &&
    !inspection.voidedAt &&
    inspection.project.stage !== 'cancelled';

  function voidInspection(reason: string) {
    return write(['inspection'], api =>
      api.POST('/inspections/{inspection_id}/void', {
        params: { path: { inspection_id: inspection.id } },
        body: { reason },
      }),
    );
  }

  return (
    <>
      <ActionMenu
        title={templateName}
        actions={[
          {
            icon: HardHat,
            label: t('openProject'),
            onPress: () => navigation.navigate('ProjectDetail', { projectId }),
          },
          canVoid && {
            icon: Ban,
            label: t('detail.void'),
            isDestructive: true,
            onPress: voidSheet.open,
          },
        ]}
      />
      <PromptSheet
        {...voidSheet.props}
        title={t('detail.voidTitle', { name: templateName })}
        message={t('detail.voidMessage')}
        label={t('detail.voidReason')}
        submitLabel={t('detail.void')}
        isDestructive
        onSubmit={voidInspection}
        getErrorMessage={getErrorMessage}
      />
    </>
  );
}
