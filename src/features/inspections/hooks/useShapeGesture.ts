import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  createShape,
  isShapeVisible,
  type Shape,
  type Size,
} from '../domain/annotations';

/** Returns the drag gesture that draws a shape, and the shape while the finger is down. */
export function useShapeGesture(
  kind: Shape['kind'],
  size: Size,
  onDraw: (shape: Shape) => void,
) {
  const startRef = useRef({ x: 0, y: 0 });
  const [activeShape, setActiveShape] = useState<Shape | null>(null);

  const gesture = Gesture.Pan()
    .withTestId('annotation-gesture')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      startRef.current = { x, y };
    })
    .onUpdate(point =>
      setActiveShape(createShape(kind, startRef.current, point, size)),
    )
    .onEnd((point, isSuccessful) => {
      const shape = createShape(kind, startRef.current, point, size);
      if (isSuccessful && isShapeVisible(shape)) {
        onDraw(shape);
      }
    })
    .onFinalize(() => setActiveShape(null));

  return { gesture, activeShape };
}
