import clsx from 'clsx';
import { View } from 'react-native';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';

/** Draws a small sheet. `text` separates rows with semicolons and cells with commas. */
export function ExampleTable({ text }: { text: string }) {
  return (
    <Card hasPadding={false}>
      {text.split(';').map((row, rowIndex) => (
        <View
          key={row}
          className={clsx(
            'flex-row',
            rowIndex === 0 ? 'bg-muted' : 'border-t border-border',
          )}
        >
          {row.split(',').map((cell, cellIndex) => (
            <View
              key={cell}
              className={clsx(
                'flex-1 px-2.5 py-2.5',
                cellIndex > 0 && 'border-l border-border',
              )}
            >
              <Text
                variant="metadata"
                weight={rowIndex === 0 ? 'semibold' : 'regular'}
                isTabular
              >
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
