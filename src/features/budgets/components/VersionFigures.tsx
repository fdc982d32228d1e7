import Big from 'big.js';
import {
  formatMoney,
  formatMoneyChange,
  formatRate,
} from '../../../shared/domain/decimals';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetText } from '../locales';

/** The change in the amount payable, and the rates and discount that changed. */
export function VersionFigures({
  budget,
  previous,
}: {
  budget: BudgetSummary;
  previous: BudgetSummary;
}) {
  const t = useBudgetText();
  const figures = [
    {
      label: t('totals.amountPayable'),
      name: 'amountPayable',
      format: formatMoney,
    },
    { label: t('adjustments.feeRate'), name: 'feeRate', format: formatRate },
    { label: t('adjustments.taxRate'), name: 'taxRate', format: formatRate },
    { label: t('totals.discount'), name: 'discount', format: formatMoney },
  ] as const;
  return (
    <Card className="gap-2">
      <Figure
        labelPosition="above"
        label={t('comparison.since', { version: previous.version })}
        value={formatMoneyChange(
          new Big(budget.amountPayable).minus(previous.amountPayable),
        )}
      />
      {figures
        .filter(({ name }) => budget[name] !== previous[name])
        .map(({ label, name, format }) => (
          <KeyValueRow
            key={name}
            variant="compact"
            label={label}
            value={`${format(previous[name])} → ${format(budget[name])}`}
          />
        ))}
    </Card>
  );
}
