import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Boxes from 'lucide-react-native/icons/boxes';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import { isEditableDraft } from '../../../shared/review/reviewable';
import type { Budget } from '../domain/budget';
import { useBudgetActions } from '../hooks/useBudgetActions';
import { useBudgetLinks } from '../hooks/useBudgetLinks';
import { useBudgetText } from '../locales';

interface Props {
  budget: Budget;
  onEditAdjustments: () => void;
}

export function BudgetMenu({ budget, onEditAdjustments }: Props) {
  const t = useBudgetText();
  const { openQuotation, openTakeOff, openComparison } = useBudgetLinks(budget);
  const { deleteDraft } = useBudgetActions(budget);
  const canEdit = isEditableDraft(budget);
  const hasLines = budget.lineCount > 0;
  return (
    <ActionMenu
      title={t('editor.title', { version: budget.version })}
      actions={[
        hasLines && {
          icon: FileText,
          label: t('menu.pdf'),
          onPress: () => openQuotation('pdf'),
        },
        hasLines && {
          icon: FileSpreadsheet,
          label: t('menu.xlsx'),
          onPress: () => openQuotation('xlsx'),
        },
        hasLines && {
          icon: Boxes,
          label: t('takeOff.title'),
          onPress: openTakeOff,
        },
        hasLines && {
          icon: FileDiff,
          label: t('comparison.title'),
          onPress: openComparison,
        },
        canEdit && {
          icon: BadgePercent,
          label: t('adjustments.title'),
          onPress: onEditAdjustments,
        },
        canEdit && {
          icon: Trash2,
          label: t('menu.delete'),
          isDestructive: true,
          onPress: deleteDraft,
        },
      ]}
    />
  );
}
