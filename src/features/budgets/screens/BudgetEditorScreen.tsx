import { useState } from 'react';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import type { ScreenProps } from '../../../shared/navigation/types';
import { isEditableDraft } from '../../../shared/review/reviewable';
import { ReviewStateBadge } from '../../../shared/review/ReviewStateBadge';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { AdjustmentsSheet } from '../components/AdjustmentsSheet';
import { BudgetFooter } from '../components/BudgetFooter';
import { BudgetMenu } from '../components/BudgetMenu';
import { LineDetailSheet } from '../components/LineDetailSheet';
import { LineList } from '../components/LineList';
import { LineSheet } from '../components/LineSheet';
import { UnsavedEditsNotice } from '../components/UnsavedEditsNotice';
import type { Budget, BudgetLine } from '../domain/budget';
import { useEditedBudget } from '../hooks/useEditedBudget';
import { useBudgetText } from '../locales';

export function BudgetEditorScreen({ route }: ScreenProps<'BudgetEditor'>) {
  const t = useBudgetText();
  const editor = useEditedBudget(route.params.budgetId);
  return (
    <QueryScreen query={editor.query} title={t('title')} skeleton="list">
      {budget => (
        <BudgetEditor key={budget.id} budget={budget} editor={editor} />
      )}
    </QueryScreen>
  );
}

interface EditorProps {
  budget: Budget;
  editor: ReturnType<typeof useEditedBudget>;
}

function BudgetEditor({ budget, editor: { query, saveState } }: EditorProps) {
  const t = useBudgetText();
  const adjustments = useDisclosure();
  const [openLine, setOpenLine] = useState<BudgetLine | null>(null);

  return (
    <Screen
      body="list"
      header={
        <StackHeader
          title={t('editor.title', { version: budget.version })}
          subtitle={joinDetails(
            budget.projectName,
            // The wider badges of the other states leave no space for the count.
            budget.state === 'draft' &&
              t('lineCount', { count: budget.lineCount }),
          )}
          trailing={<ReviewStateBadge state={budget.state} />}
          actions={
            <BudgetMenu budget={budget} onEditAdjustments={adjustments.open} />
          }
        />
      }
      footer={
        <BudgetFooter
          budget={budget}
          saveState={saveState}
          onEditAdjustments={adjustments.open}
        />
      }
    >
      <UnsavedEditsNotice budget={budget} className="px-5 pb-1" />
      <LineList
        budget={budget}
        onOpenLine={setOpenLine}
        onRefresh={query.refetch}
      />
      {openLine && (
        <OpenLineSheet
          budget={budget}
          line={openLine}
          onClose={() => setOpenLine(null)}
        />
      )}
      {adjustments.props.isOpen && (
        <AdjustmentsSheet draft={budget} onClose={adjustments.props.onClose} />
      )}
    </Screen>
  );
}

interface OpenLineProps {
  budget: Budget;
  line: BudgetLine;
  onClose: () => void;
}

function OpenLineSheet({ budget, line, onClose }: OpenLineProps) {
  // The form stays open if a colleague submits the draft, so that what was typed is kept.
  const [wasEditable] = useState(isEditableDraft(budget));
  return wasEditable ? (
    <LineSheet draft={budget} line={line} onClose={onClose} />
  ) : (
    <LineDetailSheet line={line} onClose={onClose} />
  );
}
