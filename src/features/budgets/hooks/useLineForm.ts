import type { Control } from 'react-hook-form';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import type { Budget, BudgetLine } from '../domain/budget';
import { recalculateLine } from '../domain/calculation';
import {
  createLineFormValues,
  getLineChanges,
  lineSchema,
  type LineFormOutput,
  type LineFormValues,
} from '../domain/lineForm';
import { useLineEditing } from './useLineEditing';

export type LineFormControl = Control<LineFormValues, unknown, LineFormOutput>;

export function useLineForm(
  draft: Budget,
  line: BudgetLine,
  isNew: boolean,
  onDone: () => void,
) {
  const { addLines, updateLine, removeLine } = useLineEditing(draft);
  const { form, control, createSubmitHandler } = useSchemaForm(
    lineSchema,
    createLineFormValues(line, isNew),
  );
  const { dirtyFields, isDirty } = form.formState;

  const applyLine = createSubmitHandler(async values => {
    const changes = getLineChanges(values, dirtyFields, draft.rooms);
    const editedLine = recalculateLine({ ...line, ...changes }, draft);
    if (!isNew) {
      // If the formula's room is deleted before the save, the line keeps this quantity.
      updateLine(
        line,
        changes.formula ? { ...changes, qty: editedLine.qty } : changes,
      );
      onDone();
    } else if (addLines([editedLine])) {
      onDone();
    }
  });

  function deleteLine() {
    onDone();
    removeLine(line);
  }

  return { control, isDirty, applyLine, deleteLine };
}
