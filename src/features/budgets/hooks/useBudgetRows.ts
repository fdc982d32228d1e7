import { useCallback, useMemo, useState } from 'react';
import type { BudgetLine } from '../domain/budget';
import { createBudgetRows, type Grouping } from '../domain/grouping';

export function useBudgetRows(lines: readonly BudgetLine[]) {
  const [grouping, setGrouping] = useState<Grouping>('category');
  const [collapsedKeys, setCollapsedKeys] = useState<readonly string[]>([]);
  const rows = useMemo(
    () => createBudgetRows(lines, grouping, collapsedKeys),
    [lines, grouping, collapsedKeys],
  );
  const toggleGroup = useCallback(
    (groupKey: string) =>
      setCollapsedKeys(keys =>
        keys.includes(groupKey)
          ? keys.filter(key => key !== groupKey)
          : [...keys, groupKey],
      ),
    [],
  );
  return { rows, grouping, setGrouping, toggleGroup };
}
