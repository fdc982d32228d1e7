import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCommonText } from '../locales';
import { Button } from '../ui/Button';
import type { SheetPanelProps } from '../ui/overlay/SheetPanel';
import { Sheet } from '../ui/Sheet';
import { useConfirmDiscard } from '../ui/useConfirmDiscard';

interface Props extends Omit<SheetPanelProps, 'footer'> {
  /** Closing then asks for confirmation. */
  isDirty?: boolean;
  submitLabel: string;
  onSubmit: () => unknown;
  /** Adds a delete button. */
  onDelete?: () => unknown;
  deleteLabel?: string;
}

/** A sheet with a submit button. It is open while it is mounted. */
export function FormSheet({
  isDirty = false,
  submitLabel,
  onSubmit,
  onDelete,
  deleteLabel,
  onClose,
  ...sheetProps
}: Props) {
  const t = useCommonText();
  const confirmDiscard = useConfirmDiscard(isDirty);

  async function requestClose() {
    if (await confirmDiscard()) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isOpen
      onClose={requestClose}
      footer={
        <>
          {onDelete && (
            <Button
              variant="destructive"
              icon={Trash2}
              label={deleteLabel ?? t('delete')}
              onPress={onDelete}
            />
          )}
          <Button label={submitLabel} onPress={onSubmit} />
        </>
      }
    />
  );
}
