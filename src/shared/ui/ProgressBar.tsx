import clsx from 'clsx';
import { View } from 'react-native';
import {
  clampPercent,
  getProgressAccessibilityProps,
  type ProgressProps,
} from './progress';
import { TONES, type Tone } from './theme/tones';

export function ProgressBar({
  tone = 'info',
  ...progress
}: ProgressProps & { tone?: Tone }) {
  return (
    <View
      {...getProgressAccessibilityProps(progress)}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <View
        className={clsx('h-full', TONES[tone].fillClass)}
        style={{ width: `${clampPercent(progress.percent)}%` }}
      />
    </View>
  );
}
