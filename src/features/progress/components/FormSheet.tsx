import type { ReactNode } from 'react';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { useConfirmDiscard } from '../../../shared/ui/useConfirmDiscard';
import type { StageContext } from '../domain/stage';

export interface StageSheetProps extends StageContext {
  onClose: () => void;
}

interface Props {
  title: string;
  subtitle?: string;
  /** Closing then asks for confirmation. */
  isDirty?: boolean;
  submitLabel: string;
  onSubmit: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with one submit button. It is open while it is mounted. */
export function FormSheet({
  isDirty = false,
  submitLabel,
  onSubmit,
  onClose,
  ...sheetProps
}: Props) {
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
      footer={<Button label={submitLabel} onPress={onSubmit} />}
    />
  );
}
