import type { ReactNode } from 'react';
import { useCommonText } from '../../../shared/locales';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { useConfirmDiscard } from '../../../shared/ui/useConfirmDiscard';
import type { ChangeLine } from '../domain/types';
import { useContractText } from '../locales';

export interface LineEditorProps {
  /** The line to change. Without one, the sheet adds a line. */
  line?: ChangeLine;
  onSave: (line: ChangeLine) => void;
  onRemove: (line: ChangeLine) => void;
  onClose: () => void;
}

interface Props extends Omit<LineEditorProps, 'onSave'> {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  onSubmit: () => unknown;
  children: ReactNode;
}

/** The frame of a line's form. It is open while it is mounted. */
export function LineSheet({
  line,
  isDirty,
  onSubmit,
  onRemove,
  onClose,
  ...sheetProps
}: Props) {
  const t = useContractText();
  const tCommon = useCommonText();
  const confirmDiscard = useConfirmDiscard(isDirty);
  return (
    <Sheet
      {...sheetProps}
      isOpen
      onClose={async () => (await confirmDiscard()) && onClose()}
      footer={
        <>
          {line && (
            <Button
              variant="destructive"
              label={tCommon('delete')}
              onPress={() => onRemove(line)}
            />
          )}
          <Button label={t('line.save')} onPress={onSubmit} />
        </>
      }
    />
  );
}
