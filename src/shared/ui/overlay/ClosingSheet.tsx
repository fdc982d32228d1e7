import { useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { OverlayContext, useUiContext } from './OverlayContext';
import { DISMISSAL_DURATION_MS } from './useOverlayStack';

/** Shows a ClosingSheet when the caller unmounts. Returns the setter of its top edge before `dragOffset`. */
export function useClosingAnimation(dragOffset: SharedValue<number>) {
  const { setClosedSheetTop } = useUiContext(OverlayContext);
  const topRef = useRef<number>(undefined);

  useLayoutEffect(
    () => () => {
      if (topRef.current !== undefined) {
        setClosedSheetTop(topRef.current + dragOffset.value);
      }
    },
    [dragOffset, setClosedSheetTop],
  );

  return (top: number) => {
    topRef.current = top;
  };
}

/**
 * An empty panel that slides out where a sheet was. The sheet itself cannot: its owner
 * may have unmounted it, and iOS ignores a modal's dismissal during another transition.
 */
export function ClosingSheet({ top }: { top: number }) {
  const distance = useWindowDimensions().height - top;
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.value }));
  // A late first frame can have a timestamp before the start, and so a negative progress.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: top + distance * Math.max(0, progress.value) }],
  }));

  useEffect(() => {
    progress.value = withTiming(1, {
      duration: DISMISSAL_DURATION_MS,
      easing: Easing.out(Easing.quad),
    });
  }, [progress]);

  return (
    <View
      testID="closing-sheet"
      className="pointer-events-none absolute inset-0 overflow-hidden"
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <View className="flex-1 bg-scrim/50" />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        <View className="flex-1 rounded-t-sheet bg-card" />
      </Animated.View>
    </View>
  );
}
