import { RefreshControl } from 'react-native';
import { useThemeColors } from '../theme/useThemeColors';
import { usePendingAction } from './usePendingAction';

/** Returns a `refreshControl` element that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const colors = useThemeColors();
  const { isPending, runAction } = usePendingAction(onRefresh);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={runAction}
        tintColor={colors['muted-foreground']}
        colors={[colors.info]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
