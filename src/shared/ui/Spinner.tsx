import { ActivityIndicator, View } from 'react-native';
import { useIsSpinnerVisible } from './hooks/useIsSpinnerVisible';
import { useUiText } from './locales';
import { useThemeColors } from './theme/useThemeColors';

/** Appears 400 ms after it mounts. */
export function Spinner({ className }: { className?: string }) {
  const t = useUiText();
  const colors = useThemeColors();
  const isVisible = useIsSpinnerVisible(true);
  return (
    <View className={className}>
      <View className="h-6 justify-center">
        {isVisible && (
          <ActivityIndicator
            accessibilityLabel={t('loading')}
            color={colors['muted-foreground']}
          />
        )}
      </View>
    </View>
  );
}
