import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useLanguage } from '../../../shared/infrastructure/i18n/i18n';
import { Text } from '../../../shared/ui/Text';
import {
  useThemeColors,
  type ColorToken,
} from '../../../shared/ui/theme/useThemeColors';
import { formatCompactAmount } from '../domain/chartLabels';
import { useReportText } from '../locales';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const MAX_MONTH_COUNT = 12;
const MAX_LABEL_COUNT = 7;

interface Props {
  months: readonly Schemas['MonthAmount'][];
  color: ColorToken;
}

/** One bar for each of the last twelve months. A month of net refunds is red. */
export function MonthChart({ months, color }: Props) {
  const t = useReportText();
  const language = useLanguage();
  const colors = useThemeColors();
  const visibleMonths = months.slice(-MAX_MONTH_COUNT);
  // Floats only size and label the bars.
  const maxAmount = Math.max(
    1,
    ...visibleMonths.map(({ amount }) => Math.abs(Number(amount))),
  );
  const hasFullLabels = visibleMonths.length <= MAX_LABEL_COUNT;

  function renderBar(amount: number) {
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (CHART_HEIGHT * Math.abs(amount)) / maxAmount,
    );
    const fill = amount < 0 ? 'chart-red' : color;
    return (
      <>
        {hasFullLabels && amount !== 0 && (
          <Text variant="caption" numberOfLines={1} className="text-center">
            {formatCompactAmount(amount, language)}
          </Text>
        )}
        <View className="mx-1">
          <Svg width="100%" height={height}>
            <Rect
              width="100%"
              height={height}
              rx={3}
              fill={colors[amount ? fill : 'border']}
            />
          </Svg>
        </View>
      </>
    );
  }

  return (
    <View aria-hidden className="flex-row items-end">
      {visibleMonths.map(({ month, amount }) => (
        <View key={month} className="flex-1 gap-1">
          {renderBar(Number(amount))}
          <Text
            variant="caption"
            color="muted-foreground"
            className="text-center"
          >
            {format(parseISO(month), hasFullLabels ? t('monthPattern') : 'M')}
          </Text>
        </View>
      ))}
    </View>
  );
}
