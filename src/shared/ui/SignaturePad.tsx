import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useUiText } from './locales';
import { SignatureView, type Stroke } from './SignatureView';
import { Text } from './Text';

/** Returns `position / length`, clamped to 0..1 and rounded to 3 decimals. */
function normalizePosition(position: number, length: number): number {
  return Math.round(Math.min(1, Math.max(0, position / length)) * 1000) / 1000;
}

interface Props extends FieldProps {
  strokes: Stroke[];
  /** Called when a stroke ends, and on Clear. */
  onChange: (strokes: Stroke[]) => void;
}

export function SignaturePad({ strokes, onChange, ...frameProps }: Props) {
  const t = useUiText();
  const sizeRef = useRef({ width: 1, height: 1 });
  // Gesture events can arrive faster than renders, so the ref holds the complete stroke.
  const strokeRef = useRef<Stroke>([]);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);

  function updateStroke(stroke: Stroke) {
    strokeRef.current = stroke;
    setActiveStroke(stroke);
  }

  function addPoint({ x, y }: { x: number; y: number }) {
    const { width, height } = sizeRef.current;
    updateStroke([
      ...strokeRef.current,
      [normalizePosition(x, width), normalizePosition(y, height)],
    ]);
  }

  const drawGesture = Gesture.Pan()
    .withTestId('signature-gesture')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(() => {
      if (strokeRef.current.length > 0) {
        onChange([...strokes, strokeRef.current]);
      }
      updateStroke([]);
    });

  return (
    <FieldFrame {...frameProps}>
      <GestureDetector gesture={drawGesture}>
        <View
          testID="signature-pad"
          collapsable={false}
          onLayout={event => {
            sizeRef.current = event.nativeEvent.layout;
          }}
        >
          <SignatureView strokes={[...strokes, activeStroke]} />
          {strokes.length === 0 && activeStroke.length === 0 && (
            <View className="absolute inset-0 items-center justify-center">
              <Text color="muted-foreground">{t('signature.placeholder')}</Text>
            </View>
          )}
        </View>
      </GestureDetector>
      <Button
        variant="text"
        icon={Eraser}
        label={t('signature.clear')}
        isDisabled={strokes.length === 0}
        onPress={() => onChange([])}
        className="-my-1.5 self-end"
      />
    </FieldFrame>
  );
}
