import { RejectionComment } from '../../../shared/review/RejectionComment';
import {
  isEditableDraft,
  type Reviewable,
} from '../../../shared/review/reviewable';
import { ReviewNotice } from '../../../shared/review/ReviewNotice';
import { Notice } from '../../../shared/ui/Notice';
import type { Budget } from '../domain/budget';
import { useBudgetText } from '../locales';
import { ComparisonSummary } from './ComparisonSummary';
import { DocumentTiles } from './DocumentTiles';

interface Props {
  budget: Budget;
  previousRejection: Reviewable | undefined;
}

function countUnlinkedLines(budget: Budget): number {
  return budget.lines.filter(line => line.isRoomDeleted).length;
}

export function hasNotices({ budget, previousRejection }: Props): boolean {
  return (
    !isEditableDraft(budget) ||
    budget.isReviewerMissing ||
    previousRejection !== undefined ||
    countUnlinkedLines(budget) > 0
  );
}

/** What a budget's state calls for, above its lines. */
export function BudgetNotices({ budget, previousRejection }: Props) {
  const t = useBudgetText();
  const count = countUnlinkedLines(budget);
  return (
    <>
      <ReviewNotice record={budget} />
      {previousRejection && <RejectionComment rejection={previousRejection} />}
      {count > 0 && budget.state !== 'approved' && (
        <Notice tone="warning" message={t('editor.unlinkedLines', { count })} />
      )}
      {budget.state === 'submitted' && <ComparisonSummary budget={budget} />}
      {budget.state === 'approved' && <DocumentTiles budget={budget} />}
    </>
  );
}
