import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { isEditableDraft } from '../../../shared/review/reviewable';
import { ReviewFooter } from '../../../shared/review/ReviewFooter';
import { Figure } from '../../../shared/ui/Figure';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { hasDiscount, type Budget } from '../domain/budget';
import type { AutosaveState } from '../domain/BudgetAutosave';
import { useBudgetActions } from '../hooks/useBudgetActions';
import { useBudgetText } from '../locales';
import { TotalsBreakdown } from './TotalsBreakdown';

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
  const canEdit = isEditableDraft(budget);
  const label = joinDetails(
    t(hasDiscount(budget) ? 'totals.amountPayable' : 'totals.total'),
    canEdit && t(`autosave.${getSaveStatus(saveState)}`),
  );
  return (
    <ReviewFooter
      record={budget}
      summary={
        <PressableArea onPress={canEdit ? onEditAdjustments : undefined}>
          <TotalsBreakdown budget={budget} />
        </PressableArea>
      }
      leading={
        <Figure
          label={label}
          labelPosition="above"
          value={formatMoney(budget.amountPayable)}
        />
      }
      onSubmit={actions.submitBudget}
      onApprove={actions.approveBudget}
      onReject={actions.rejectBudget}
      onCreateVersion={actions.createVersion}
    />
  );
}
