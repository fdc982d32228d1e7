import { useState } from 'react';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import {
  canDecide,
  isActionAllowed,
  isEditableDraft,
} from '../../../shared/review/reviewable';
import { ReviewFooter } from '../../../shared/review/ReviewFooter';
import { Figure } from '../../../shared/ui/Figure';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { hasDiscount, type Budget } from '../domain/budget';
import type { AutosaveState } from '../domain/BudgetAutosave';
import { useBudgetActions } from '../hooks/useBudgetActions';
import { useIsCompact } from '../hooks/useIsCompact';
import { useBudgetText } from '../locales';
import { TotalsBreakdown } from './TotalsBreakdown';
import { TotalToggle } from './TotalToggle';

interface Props {
  budget: Budget;
  saveState: AutosaveState;
  onEditAdjustments: () => void;
}

function getSaveStatus({ edits, error }: AutosaveState) {
  if (error) {
    return 'failed';
  }
  return edits.length > 0 ? 'saving' : 'saved';
}

export function BudgetFooter({ budget, saveState, onEditAdjustments }: Props) {
  const t = useBudgetText();
  const actions = useBudgetActions(budget);
  const isCompact = useIsCompact();
  const [expansionChoice, setExpansionChoice] = useState<boolean>();
  const isExpanded = expansionChoice ?? !isCompact;
  const canEdit = isEditableDraft(budget);
  const label = joinDetails(
    t(hasDiscount(budget) ? 'totals.amountPayable' : 'totals.total'),
    canEdit && t(`autosave.${getSaveStatus(saveState)}`),
  );
  const amount = formatMoney(budget.amountPayable);
  const isEmpty = budget.lineCount === 0;
  // The total is beside the button only when there is exactly one, and space for both.
  const hasTotalRow =
    isCompact || canDecide(budget) || !isActionAllowed(budget, 'edit');
  return (
    <ReviewFooter
      record={budget}
      isEmpty={isEmpty}
      summary={
        !isEmpty && (
          <>
            {(isExpanded || !hasTotalRow) && (
              <PressableArea onPress={canEdit ? onEditAdjustments : undefined}>
                <TotalsBreakdown budget={budget} />
              </PressableArea>
            )}
            {hasTotalRow && (
              <TotalToggle
                label={label}
                amount={amount}
                isExpanded={isExpanded}
                onPress={() => setExpansionChoice(!isExpanded)}
              />
            )}
          </>
        )
      }
      leading={
        !isEmpty &&
        !hasTotalRow && (
          <Figure label={label} labelPosition="above" value={amount} />
        )
      }
      onSubmit={actions.submitBudget}
      onApprove={actions.approveBudget}
      onReject={actions.rejectBudget}
      onCreateVersion={actions.createVersion}
    />
  );
}
