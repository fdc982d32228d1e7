import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Photo } from '../../../shared/media/photo';
import { usePhotoSource } from '../../../shared/media/usePhotoSource';
import { Button } from '../../../shared/ui/Button';
import { ButtonRow } from '../../../shared/ui/ButtonRow';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { Text } from '../../../shared/ui/Text';
import {
  fitSize,
  MAX_SHAPE_COUNT,
  type Annotation,
  type Shape,
  type Size,
} from '../domain/annotations';
import { useShapeGesture } from '../hooks/useShapeGesture';
import { useInspectionText } from '../locales';
import { AnnotatedPhoto, type AnnotatedPhotoProps } from './AnnotatedPhoto';
import { PhotoOverlay } from './PhotoOverlay';

interface Props extends AnnotatedPhotoProps {
  /** Called after each shape, with null when none is left. */
  onChange: (annotation: Annotation | null) => void;
  onClose: () => void;
}

/** Returns undefined until the size is known, and for a photo that fails to load. */
function useAspectRatio(photo: Photo): number | undefined {
  const { uri } = usePhotoSource(photo);
  const [aspectRatio, setAspectRatio] = useState<number>();
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return aspectRatio;
}

export function AnnotationEditor({
  photo,
  annotation,
  onChange,
  onClose,
}: Props) {
  const t = useInspectionText();
  const aspectRatio = useAspectRatio(photo);
  const [kind, setKind] = useState<Shape['kind']>('circle');
  const shapes = annotation?.shapes ?? [];

  function setShapes(nextShapes: Shape[]) {
    const hasShapes = aspectRatio && nextShapes.length > 0;
    onChange(hasShapes ? { aspectRatio, shapes: nextShapes } : null);
  }

  const toolbar = (
    <>
      <Text variant="metadata" color="muted-foreground" className="text-center">
        {shapes.length < MAX_SHAPE_COUNT
          ? t(`photo.hints.${kind}`)
          : t('photo.shapeLimit', { limit: MAX_SHAPE_COUNT })}
      </Text>
      <SegmentedControl
        options={[
          { value: 'circle', icon: Circle, label: t('photo.circle') },
          { value: 'arrow', icon: MoveUpRight, label: t('photo.arrow') },
        ]}
        value={kind}
        onChange={setKind}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('photo.undo')}
          isDisabled={shapes.length === 0}
          onPress={() => setShapes(shapes.slice(0, -1))}
        />
        <Button label={t('photo.done')} onPress={onClose} />
      </ButtonRow>
    </>
  );

  return (
    <PhotoOverlay title={t('photo.mark')} onClose={onClose} toolbar={toolbar}>
      {bounds =>
        aspectRatio && (
          <Canvas
            photo={photo}
            annotation={{ aspectRatio, shapes }}
            kind={kind}
            size={fitSize(aspectRatio, bounds)}
            onDraw={shape => setShapes([...shapes, shape])}
          />
        )
      }
    </PhotoOverlay>
  );
}

interface CanvasProps {
  photo: Photo;
  annotation: Annotation;
  kind: Shape['kind'];
  size: Size;
  onDraw: (shape: Shape) => void;
}

function Canvas({ photo, annotation, kind, size, onDraw }: CanvasProps) {
  const { gesture, activeShape } = useShapeGesture(kind, size, onDraw);
  const shapes = annotation.shapes.concat(activeShape ?? []);
  return (
    <GestureDetector
      gesture={gesture.enabled(annotation.shapes.length < MAX_SHAPE_COUNT)}
    >
      <View testID="annotation-canvas" collapsable={false} style={size}>
        <AnnotatedPhoto
          variant="full"
          photo={photo}
          annotation={{ ...annotation, shapes }}
        />
      </View>
    </GestureDetector>
  );
}
