import { useState } from 'react';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import type { StageSheetProps } from '../domain/stage';
import { useStageWrites } from '../hooks/useStageWrites';
import { useProgressText } from '../locales';

export function UndoSheet({ stage, onClose }: StageSheetProps) {
  const t = useProgressText();
  const { undoTransition } = useStageWrites(stage);
  // The text must not change when the refetch after the undo changes `stage.state`.
  const [state] = useState<'active' | 'done'>(
    stage.state === 'done' ? 'done' : 'active',
  );
  return (
    <PromptSheet
      isOpen
      onClose={onClose}
      title={t(`undo.${state}`)}
      message={t(`undo.${state}Message`, { name: stage.name })}
      label={t('undo.reason')}
      submitLabel={t(`undo.${state}`)}
      isDestructive
      onSubmit={reason => undoTransition({ state, reason })}
      getErrorMessage={getErrorMessage}
    />
  );
}
