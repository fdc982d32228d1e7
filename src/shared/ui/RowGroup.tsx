import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card with a divider between its direct children. A fragment counts as one child. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card hasPadding={false}>
      {/* The negative margin clips the divider above the first row. */}
      <View className="-mt-px">
        {Children.map(children, child =>
          child ? (
            <View className="border-t border-border">{child}</View>
          ) : null,
        )}
      </View>
    </Card>
  );
}
