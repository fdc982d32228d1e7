import { useQuery } from '@tanstack/react-query';
import { getBudgetsQuery } from '../../../shared/queries/budgets';
import {
  findPreviousRejection,
  isEditableDraft,
} from '../../../shared/review/reviewable';
import { ReviewHistory } from '../../../shared/review/ReviewHistory';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { PagedList } from '../../../shared/ui/PagedList';
import type { Budget, BudgetLine } from '../domain/budget';
import type { BudgetRow } from '../domain/grouping';
import { useBudgetRows } from '../hooks/useBudgetRows';
import { useBudgetText } from '../locales';
import { AddLinesButton } from './AddLinesButton';
import { BudgetNotices, hasNotices } from './BudgetNotices';
import { BudgetToolbar } from './BudgetToolbar';
import { EmptyDraft } from './EmptyDraft';
import { GroupHeaderRow } from './GroupHeaderRow';
import { LineRow } from './LineRow';

interface Props {
  budget: Budget;
  /** Must be stable, or every row renders again. */
  onOpenLine: (line: BudgetLine) => void;
  onRefresh: () => unknown;
}

export function LineList({ budget, onOpenLine, onRefresh }: Props) {
  const t = useBudgetText();
  const { rows, grouping, setGrouping, toggleGroup } = useBudgetRows(
    budget.lines,
  );
  const canEdit = isEditableDraft(budget);
  const previousRejection = useQuery({
    ...getBudgetsQuery(budget.projectId),
    enabled: budget.version > 1,
    select: ({ items }) => findPreviousRejection(budget, items),
  }).data;
  const noticeProps = { budget, previousRejection };

  function renderRow(row: BudgetRow) {
    if (row.type === 'line') {
      return (
        <LineRow
          line={row.line}
          isLast={row.isLast}
          grouping={grouping}
          onPress={onOpenLine}
        />
      );
    }
    return (
      <GroupHeaderRow
        groupKey={row.key}
        title={
          row.title || t(grouping === 'room' ? 'wholeHome' : 'otherCategory')
        }
        subtotal={row.subtotal}
        isExpanded={row.isExpanded}
        onToggle={toggleGroup}
      />
    );
  }

  return (
    <>
      <BudgetToolbar
        grouping={grouping}
        onChangeGrouping={setGrouping}
        action={canEdit && <AddLinesButton draft={budget} />}
      />
      <PagedList
        items={rows}
        layout="plain"
        getKey={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        header={hasNotices(noticeProps) && <BudgetNotices {...noticeProps} />}
        footer={budget.state !== 'draft' && <ReviewHistory record={budget} />}
        empty={
          canEdit ? (
            <EmptyDraft draft={budget} />
          ) : (
            <EmptyState illustration="money" title={t('editor.empty')} />
          )
        }
        onRefresh={onRefresh}
      />
    </>
  );
}
