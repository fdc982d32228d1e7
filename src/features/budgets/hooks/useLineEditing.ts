import { useToast } from '../../../shared/ui/useToast';
import {
  MAX_BUDGET_LINES,
  type Budget,
  type BudgetLine,
} from '../domain/budget';
import { useBudgetText } from '../locales';
import { useBudgetAutosaves } from './useBudgetAutosaves';

export function useLineEditing(draft: Budget) {
  const t = useBudgetText();
  const showToast = useToast();
  const { addEdits } = useBudgetAutosaves()(draft.id);

  /** Returns whether `lines` were added, which fails above the line limit. */
  function addLines(lines: BudgetLine[]): boolean {
    const isWithinLimit = draft.lineCount + lines.length <= MAX_BUDGET_LINES;
    if (isWithinLimit) {
      addEdits({ type: 'add', lines });
      showToast({ message: t('add.added', { count: lines.length }) });
    } else {
      showToast({
        message: t('add.tooMany', { limit: MAX_BUDGET_LINES }),
        tone: 'destructive',
      });
    }
    return isWithinLimit;
  }

  function updateLine(line: BudgetLine, changes: Partial<BudgetLine>) {
    // Confirming a line acknowledges its warning.
    const allChanges = line.isRoomDeleted
      ? { ...changes, isRoomDeleted: false }
      : changes;
    if (Object.keys(allChanges).length > 0) {
      addEdits({ type: 'update', line, changes: allChanges });
    }
  }

  function removeLine(line: BudgetLine) {
    const index = draft.lines.findIndex(({ id }) => id === line.id);
    const lines = [draft.lines[index] ?? line];
    addEdits({ type: 'remove', lineId: line.id });
    showToast({
      message: t('line.deleted', { name: line.name }),
      action: {
        label: t('line.undo'),
        onPress: () => addEdits({ type: 'add', lines, index }),
      },
    });
  }

  return { addLines, updateLine, removeLine };
}
