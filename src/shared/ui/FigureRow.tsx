import clsx from 'clsx';
import { View } from 'react-native';
import { Figure, type FigureProps } from './Figure';

interface Props extends Pick<FigureProps, 'size' | 'align'> {
  figures: readonly FigureProps[];
  /** Draws the row on a muted panel, for use inside a card. */
  isInset?: boolean;
}

/** Figures that do not fit move to the next line, so that no amount is truncated. */
export function FigureRow({ figures, size, align, isInset }: Props) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap gap-2',
        isInset && 'rounded-control bg-muted px-3 py-2.5',
      )}
    >
      {figures.map(figure => (
        <View key={figure.label} className="min-w-[22%] max-w-full grow">
          <Figure size={size} align={align} {...figure} />
        </View>
      ))}
    </View>
  );
}
