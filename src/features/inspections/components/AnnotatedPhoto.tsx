import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Photo } from '../../../shared/media/photo';
import { usePhotoSource } from '../../../shared/media/usePhotoSource';
import { PhotoImage } from '../../../shared/ui/photos/PhotoImage';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import {
  getShapePath,
  getViewBoxSize,
  STROKE_WIDTH,
  type Annotation,
} from '../domain/annotations';

/** The SVG equivalent of each resize mode, which keeps the shapes aligned with the image. */
const ALIGNMENTS = { cover: 'xMidYMid slice', contain: 'xMidYMid meet' };
const THUMBNAIL_STROKE_WIDTH = 2 * STROKE_WIDTH;

export interface AnnotatedPhotoProps {
  photo: Photo;
  annotation?: Annotation | null;
}

interface Props extends AnnotatedPhotoProps {
  /** `thumbnail` and `tile` crop the photo, and `full` shows all of it. */
  variant: 'thumbnail' | 'tile' | 'full';
}

/** Fills its parent with the photo, and draws the annotation over it. */
export function AnnotatedPhoto({ photo, annotation, variant }: Props) {
  const colors = useThemeColors();
  const { uri, thumbnailUri, handleError } = usePhotoSource(photo);
  const resizeMode = variant === 'full' ? 'contain' : 'cover';
  const size = getViewBoxSize(annotation?.aspectRatio ?? 1);
  return (
    <>
      <PhotoImage
        uri={variant === 'full' ? uri : thumbnailUri}
        resizeMode={resizeMode}
        onError={handleError}
      />
      {annotation && (
        <View className="pointer-events-none absolute inset-0">
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${size.width} ${size.height}`}
            preserveAspectRatio={ALIGNMENTS[resizeMode]}
          >
            {annotation.shapes.map((shape, index) => (
              <Path
                key={index}
                testID="annotation-shape"
                d={getShapePath(shape, size)}
                fill="none"
                stroke={colors['chart-red']}
                strokeWidth={
                  variant === 'thumbnail'
                    ? THUMBNAIL_STROKE_WIDTH
                    : STROKE_WIDTH
                }
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </View>
      )}
    </>
  );
}
