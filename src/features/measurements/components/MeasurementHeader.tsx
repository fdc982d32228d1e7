import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import { joinDetails } from '../../../shared/domain/text';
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
  const { customer, canEdit, isDirty, measurement } = editor;
  // Otherwise the footer offers the sheet, or there is nothing to print.
  const hasSheetAction =
    canEdit &&
    !isDirty &&
    !measurement.isSubmitted &&
    measurement.rooms.length > 0;
  return (
    <StackHeader
      title={t('title')}
      subtitle={joinDetails(isDirty && t('savedOnPhone'), customer?.name)}
      actions={
        <ActionMenu
          title={t('title')}
          actions={[
            hasSheetAction && {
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
      }
    />
  );
}
