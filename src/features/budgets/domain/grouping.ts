import {
  roundToHundredths,
  sumDecimals,
} from '../../../shared/domain/decimals';
import type { BudgetLine } from './budget';

export type Grouping = 'category' | 'room';

/** `title` is blank for lines without a category, and for whole-home lines. */
export type BudgetRow =
  | {
      type: 'group';
      key: string;
      title: string;
      subtotal: string;
      isExpanded: boolean;
    }
  | { type: 'line'; key: string; line: BudgetLine; isLast: boolean };

function getGroupTitle(line: BudgetLine, grouping: Grouping): string {
  return grouping === 'category' ? line.category : line.groupName;
}

/** Two rooms may have the same name, so a room is identified by its id. */
function getGroupKey(line: BudgetLine, grouping: Grouping): string {
  return `${grouping}:${
    (grouping === 'room' && line.roomId) || getGroupTitle(line, grouping)
  }`;
}

/** Returns each group's header and lines, in order of appearance with the untitled group last. */
export function createBudgetRows(
  lines: readonly BudgetLine[],
  grouping: Grouping,
  collapsedKeys: readonly string[],
): BudgetRow[] {
  const groups = new Map<string, BudgetLine[]>();
  const titledLines = lines.filter(line => getGroupTitle(line, grouping));
  const untitledLines = lines.filter(line => !getGroupTitle(line, grouping));
  for (const line of [...titledLines, ...untitledLines]) {
    const key = getGroupKey(line, grouping);
    const groupLines = groups.get(key) ?? [];
    groupLines.push(line);
    groups.set(key, groupLines);
  }
  return [...groups].flatMap(([key, groupLines]): BudgetRow[] => {
    const isExpanded = !collapsedKeys.includes(key);
    return [
      {
        type: 'group',
        key,
        title: getGroupTitle(groupLines[0], grouping),
        subtotal: roundToHundredths(
          sumDecimals(groupLines.map(line => line.amount)),
        ),
        isExpanded,
      },
      ...(isExpanded ? groupLines.map(createLineRow) : []),
    ];
  });
}

function createLineRow(
  line: BudgetLine,
  index: number,
  groupLines: BudgetLine[],
): BudgetRow {
  return {
    type: 'line',
    key: line.id,
    line,
    isLast: index === groupLines.length - 1,
  };
}
