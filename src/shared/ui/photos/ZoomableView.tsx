import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  width: number;
  height: number;
  /** Panning is enabled only while zoomed, so that a swipe otherwise reaches the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: Props) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number) {
    'worklet';
    const limit = (length * (scale.value - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  const pinch = Gesture.Pinch()
    .onChange(event => {
      scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.value > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(event => {
      offsetX.value = clampOffset(offsetX.value + event.changeX, width);
      offsetY.value = clampOffset(offsetY.value + event.changeY, height);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => {
      const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.value = withTiming(nextScale);
      scheduleOnRN(onZoomChange, nextScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.value, width) },
      { translateY: clampOffset(offsetY.value, height) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction="pan-x"
    >
      <View
        collapsable={false}
        className="overflow-hidden"
        style={{ width, height }}
      >
        <Animated.View style={[{ width, height }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
