import { isEditableDraft } from '../../../shared/review/reviewable';
import { ReviewNotice } from '../../../shared/review/ReviewNotice';
import { Notice } from '../../../shared/ui/Notice';
import type { Budget } from '../domain/budget';
import { useBudgetText } from '../locales';
import { ComparisonSummary } from './ComparisonSummary';
import { DocumentTiles } from './DocumentTiles';

function countUnlinkedLines(budget: Budget): number {
  return budget.lines.filter(line => line.isRoomDeleted).length;
}

export function hasNotices(budget: Budget): boolean {
  return (
    !isEditableDraft(budget) ||
    budget.isReviewerMissing ||
    countUnlinkedLines(budget) > 0
  );
}

/** What a budget's state calls for, above its lines. */
export function BudgetNotices({ budget }: { budget: Budget }) {
  const t = useBudgetText();
  const count = countUnlinkedLines(budget);
  return (
    <>
      <ReviewNotice record={budget} />
      {count > 0 && budget.state !== 'approved' && (
        <Notice tone="warning" message={t('editor.unlinkedLines', { count })} />
      )}
      {budget.state === 'submitted' && <ComparisonSummary budget={budget} />}
      {budget.state === 'approved' && <DocumentTiles budget={budget} />}
    </>
  );
}
