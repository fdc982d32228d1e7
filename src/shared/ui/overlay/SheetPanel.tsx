import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from '../ButtonRow';
import { useBottomInset } from '../hooks/useBottomInset';
import { IconButton } from '../IconButton';
import { FieldScrollView } from '../keyboard/FieldScrollView';
import { KeyboardBar } from '../keyboard/KeyboardBar';
import { useUiText } from '../locales';
import { Text } from '../Text';
import { useClosingAnimation } from './ClosingSheet';

const ENTRY_DISTANCE = 160;
const CLOSE_DRAG_DISTANCE = 80;
const EDGE_PADDING = 16;
// withTiming follows the phone's reduced-motion setting by default.
const SLIDE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

export interface SheetPanelProps {
  /** Called by the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays above the scrolling body, such as a SearchField. */
  header?: ReactNode;
  /** Buttons, which share the width and stay above the keyboard. */
  footer?: ReactNode;
  /** `scroll` fits its content. `list` is full height without padding, for a PagedList. */
  body?: 'scroll' | 'list';
  children?: ReactNode;
}

export function SheetPanel({
  onClose,
  title,
  subtitle,
  header,
  footer,
  body = 'scroll',
  children,
}: SheetPanelProps) {
  const t = useUiText();
  const paddingTop = useSafeAreaInsets().top + EDGE_PADDING;
  const paddingBottom = Math.max(useBottomInset(), EDGE_PADDING);
  const offset = useSharedValue(ENTRY_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));

  const setPanelTop = useClosingAnimation(offset);

  useEffect(() => {
    offset.value = withTiming(0, SLIDE_TIMING);
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(event => {
      offset.value = Math.max(0, event.translationY);
    })
    .onEnd(event => {
      offset.value = withTiming(0, SLIDE_TIMING);
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    });

  return (
    <View
      className="flex-1 bg-scrim/50"
      style={{ paddingTop }}
      onAccessibilityEscape={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.container}
      >
        <Animated.View
          testID="sheet-panel"
          onLayout={event =>
            setPanelTop(paddingTop + event.nativeEvent.layout.y)
          }
          style={[
            body === 'list' ? styles.fullPanel : styles.fittedPanel,
            slideStyle,
          ]}
        >
          <View
            className="shrink grow rounded-t-sheet bg-card"
            style={{ paddingBottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-1 pl-5 pr-2.5 pt-2">
                <View className="h-1 w-9 self-center rounded-full bg-border" />
                <View className="flex-row items-start gap-2">
                  <View className="flex-1 gap-0.5 py-[11px]">
                    <Text role="heading" variant="heading" numberOfLines={3}>
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="metadata" color="muted-foreground">
                        {subtitle}
                      </Text>
                    ) : null}
                  </View>
                  <IconButton
                    icon={X}
                    color="muted-foreground"
                    label={t('close')}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            {header ? <View className="gap-3 px-5 pb-2">{header}</View> : null}
            {body === 'list' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <FieldScrollView alwaysBounceVertical={false}>
                <View className="gap-3 px-5 pb-1">{children}</View>
              </FieldScrollView>
            )}
            {footer ? (
              <View className="px-5 pt-4">
                <ButtonRow>{footer}</ButtonRow>
              </View>
            ) : null}
          </View>
          <KeyboardBar />
        </Animated.View>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="grow"
          onPress={onClose}
        />
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The panel precedes the scrim in focus order, and is laid out below it.
  container: { flex: 1, flexDirection: 'column-reverse' },
  fittedPanel: { flexShrink: 1 },
  fullPanel: { height: '96%', flexShrink: 1 },
});
