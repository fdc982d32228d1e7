import type { Adjustments, Budget, BudgetLine } from './budget';
import { recalculateLine, recalculateTotals } from './calculation';

/**
 * One change that the server has not acknowledged. It holds only what the user changed, so it
 * applies to any newer copy of the draft, and applying it twice has no second effect.
 */
export type BudgetEdit =
  | { type: 'add'; lines: BudgetLine[]; index?: number }
  | { type: 'update'; line: BudgetLine; changes: Partial<BudgetLine> }
  | { type: 'remove'; lineId: string }
  | { type: 'adjust'; changes: Partial<Adjustments> };

/** Lines that no edit touches keep their identity, so their rows do not render again. */
export function applyEdits(
  draft: Budget,
  edits: readonly BudgetEdit[],
): Budget {
  return edits.length === 0
    ? draft
    : recalculateTotals(edits.reduce(applyEdit, draft));
}

function applyEdit(draft: Budget, edit: BudgetEdit): Budget {
  switch (edit.type) {
    case 'add':
      return addLines(draft, edit.lines, edit.index);
    case 'update':
      return updateLine(draft, edit.line, edit.changes);
    case 'remove':
      return {
        ...draft,
        lines: draft.lines.filter(line => line.id !== edit.lineId),
      };
    case 'adjust':
      return { ...draft, ...edit.changes };
  }
}

function addLines(
  draft: Budget,
  lines: BudgetLine[],
  index = draft.lines.length,
): Budget {
  const existingIds = new Set(draft.lines.map(line => line.id));
  const newLines = lines
    .filter(line => !existingIds.has(line.id))
    .map(line => recalculateLine(line, draft));
  return {
    ...draft,
    lines: [
      ...draft.lines.slice(0, index),
      ...newLines,
      ...draft.lines.slice(index),
    ],
  };
}

/** If a colleague deleted `editedLine` meanwhile, it is restored. */
function updateLine(
  draft: Budget,
  editedLine: BudgetLine,
  changes: Partial<BudgetLine>,
): Budget {
  const { lines } = addLines(draft, [editedLine]);
  return {
    ...draft,
    lines: lines.map(line =>
      line.id === editedLine.id
        ? recalculateLine({ ...line, ...changes }, draft)
        : line,
    ),
  };
}
