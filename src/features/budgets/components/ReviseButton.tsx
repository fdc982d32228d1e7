import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { Button } from '../../../shared/ui/Button';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetCopy } from '../hooks/useBudgetCopy';
import { useBudgetText } from '../locales';

export function ReviseButton({ budget }: { budget: BudgetSummary }) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const copyBudget = useBudgetCopy(budget);

  async function openCopy() {
    navigation.navigate('BudgetEditor', { budgetId: await copyBudget() });
  }

  return (
    <Button
      label={t('section.revise', { version: budget.version })}
      onPress={() => openCopy().catch(showError)}
    />
  );
}
