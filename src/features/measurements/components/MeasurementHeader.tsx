import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useCommonText } from '../../../shared/locales';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { IconButton } from '../../../shared/ui/IconButton';
import { StackHeader } from '../../../shared/ui/StackHeader';
import type { useMeasurementActions } from '../hooks/useMeasurementActions';
import type { MeasurementEditor } from '../hooks/useMeasurementEditor';
import { useMeasurementText } from '../locales';

interface Props {
  editor: MeasurementEditor;
  actions: ReturnType<typeof useMeasurementActions>;
}

export function MeasurementHeader({ editor, actions }: Props) {
  const t = useMeasurementText();
  const tCommon = useCommonText();
  const menu = useDisclosure();
  const { customer, isDirty } = editor;
  return (
    <>
      <StackHeader
        title={t('title')}
        subtitle={joinDetails(customer?.name, isDirty && t('savedOnPhone'))}
        actions={
          <IconButton
            icon={Ellipsis}
            label={tCommon('moreActions')}
            onPress={menu.open}
          />
        }
      />
      <ActionSheet
        {...menu.props}
        title={t('title')}
        actions={[
          {
            icon: FileText,
            label: t('editor.sheet'),
            onPress: actions.openSheet,
          },
          isDirty && {
            icon: Undo2,
            label: t('editor.discard'),
            isDestructive: true,
            onPress: actions.confirmDiscard,
          },
          actions.canDelete && {
            icon: Trash2,
            label: t('editor.delete'),
            isDestructive: true,
            onPress: actions.confirmDeletion,
          },
        ]}
      />
    </>
  );
}
