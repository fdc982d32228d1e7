import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { AmountProgress } from '../../../shared/money/AmountProgress';
import { isNegative } from '../../../shared/money/amounts';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { Text } from '../../../shared/ui/Text';
import type { CostSummary } from '../domain/types';
import { useCostText } from '../locales';

/** The margin, or only the total cost while the project has no contract amount. */
export function MarginCard({ summary }: { summary: CostSummary }) {
  const t = useCostText();
  const { contractAmount, totalCost, margin, marginPercent } = summary;

  if (!margin || !contractAmount) {
    return (
      <Card>
        <Figure
          size="large"
          labelPosition="above"
          label={t('total')}
          value={formatMoney(totalCost)}
        />
        <Text variant="metadata" color="muted-foreground">
          {t('noMargin')}
        </Text>
      </Card>
    );
  }
  const isLoss = isNegative(margin);
  return (
    <Card className="gap-3">
      <Figure
        size="large"
        labelPosition="above"
        label={joinDetails(
          t('margin'),
          marginPercent && `${formatDecimal(marginPercent).replace('-', '−')}%`,
        )}
        value={formatMoney(margin)}
        color={isLoss ? 'destructive' : undefined}
      />
      <AmountProgress
        part={totalCost}
        whole={contractAmount}
        partLabel={t('total')}
        tone={isLoss ? 'destructive' : 'info'}
        endFigure={{
          value: formatMoney(contractAmount),
          label: t('contractAmount'),
        }}
      />
    </Card>
  );
}
