import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import {
  isActionAllowed,
  isEditableDraft,
} from '../../../shared/review/reviewable';
import { ReviewFooter } from '../../../shared/review/ReviewFooter';
import { Figure } from '../../../shared/ui/Figure';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { Text } from '../../../shared/ui/Text';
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
  const amount = formatMoney(budget.amountPayable);
  // Above the reviewer's two buttons, the amount has a row of its own.
  const isDecisionPending =
    budget.state === 'submitted' && isActionAllowed(budget, 'review');
  return (
    <ReviewFooter
      record={budget}
      summary={
        budget.lineCount > 0 && (
          <PressableArea onPress={canEdit ? onEditAdjustments : undefined}>
            <TotalsBreakdown budget={budget} />
          </PressableArea>
        )
      }
      leading={
        isDecisionPending ? (
          <View className="flex-row items-center justify-between gap-3">
            <Text weight="semibold">{label}</Text>
            <Text variant="figure" isTabular>
              {amount}
            </Text>
          </View>
        ) : (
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
