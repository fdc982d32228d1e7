import FileCheck from 'lucide-react-native/icons/file-check';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { formatMoney } from '../../../shared/domain/decimals';
import type { ProjectSummary } from '../domain/project';
import { useProjectText } from '../locales';

/** Describes the latest budget or, without one, the latest design. */
export function useLatestVersion({
  latestBudget,
  latestDesign,
}: ProjectSummary['status']) {
  const t = useProjectText();
  if (latestBudget) {
    return {
      section: 'budget' as const,
      icon: FileCheck,
      text: t(`status.budget.${latestBudget.state}`, {
        version: latestBudget.version,
      }),
      amountText: latestBudget.amount && formatMoney(latestBudget.amount),
    };
  }
  return {
    section: 'designs' as const,
    icon: PencilRuler,
    text: latestDesign
      ? t(`status.design.${latestDesign.state}`, {
          version: latestDesign.version,
        })
      : t('status.noDesign'),
    amountText: null,
  };
}
