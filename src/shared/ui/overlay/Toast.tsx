import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TONES, type Tone } from '../theme/tones';
import { useThemeColors } from '../theme/useThemeColors';
import type { ToastOptions } from '../useToast';

const TOP_MARGIN = 8;

function getToneIcon(tone: Tone) {
  if (tone === 'warning' || tone === 'destructive') {
    return TriangleAlert;
  }
  return tone === 'success' ? CircleCheck : Info;
}

/** Shows at the top, clear of the keyboard and the footer. Only its action takes touches. */
export function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }) {
  const colors = useThemeColors();
  const top = useSafeAreaInsets().top + TOP_MARGIN;
  return (
    <View
      style={[
        styles.position,
        action ? styles.interactive : styles.inert,
        { top },
      ]}
    >
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-2.5 rounded-card border border-border bg-card px-4"
        style={{ boxShadow: `0 8px 24px ${colors.scrim}33` }}
      >
        <Icon icon={getToneIcon(tone)} color={TONES[tone].color} />
        <Text variant="control" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              onDismiss();
              return action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: 16, right: 16 },
  interactive: { pointerEvents: 'auto' },
  inert: { pointerEvents: 'none' },
});
