import { useQuery } from '@tanstack/react-query';
import FileDiff from 'lucide-react-native/icons/file-diff';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import type { Budget } from '../domain/budget';
import { createPriceRows } from '../domain/comparisonRows';
import { getComparisonQuery } from '../domain/queries';
import { useBudgetLinks } from '../hooks/useBudgetLinks';
import { useBudgetText } from '../locales';

export function ComparisonSummary({ budget }: { budget: Budget }) {
  const t = useBudgetText();
  const { openComparison } = useBudgetLinks(budget);
  const comparison = useQuery(getComparisonQuery(budget.id)).data;
  const previous = comparison?.previousVersion;
  const title = previous
    ? t('comparison.changeCount', {
        count: comparison.changes.length,
        version: previous.version,
      })
    : t('comparison.title');
  const count = comparison ? createPriceRows(comparison).length : 0;
  const subtitle =
    count === 0
      ? t('comparison.noPriceDifferences')
      : t('comparison.priceCount', { count });
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={FileDiff} tone="violet" />}
        title={title}
        subtitle={comparison && subtitle}
        onPress={openComparison}
      />
    </RowGroup>
  );
}
