import { View } from 'react-native';
import { formatMoney } from '../domain/decimals';
import { Figure, type FigureProps } from '../ui/Figure';
import { ProgressBar } from '../ui/ProgressBar';
import type { Tone } from '../ui/theme/tones';
import { calculatePercent } from './amounts';

interface Props {
  /** The bar shows `part` as a share of `whole`. */
  part: string;
  whole: string;
  partLabel: string;
  tone?: Tone;
  /** Shown opposite `part`. */
  endFigure: Pick<FigureProps, 'value' | 'label' | 'color'>;
}

export function AmountProgress({
  part,
  whole,
  partLabel,
  tone = 'success',
  endFigure,
}: Props) {
  return (
    <View className="gap-3">
      <ProgressBar
        tone={tone}
        percent={calculatePercent(part, whole)}
        label={partLabel}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <Figure size="small" value={formatMoney(part)} label={partLabel} />
        <View className="ml-auto">
          <Figure size="small" align="end" {...endFigure} />
        </View>
      </View>
    </View>
  );
}
