import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRefreshControl } from './hooks/useRefreshControl';
import { FieldScrollView } from './keyboard/FieldScrollView';

interface Props {
  /** Pull to refresh. Return the promise of the refetch. */
  onRefresh?: () => unknown;
  hasQuickAction?: boolean;
  children: ReactNode;
}

/** The scrolling body of a Screen. Use it directly for a section that scrolls by itself. */
export function ScrollBody({ onRefresh, hasQuickAction, children }: Props) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View className="flex-1">
      <FieldScrollView refreshControl={refreshControl}>
        <View
          className={clsx(
            'grow gap-3 px-5 pt-1',
            hasQuickAction ? 'pb-24' : 'pb-6',
          )}
        >
          {children}
        </View>
      </FieldScrollView>
    </View>
  );
}
