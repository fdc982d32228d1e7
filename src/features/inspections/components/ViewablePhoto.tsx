import { useState } from 'react';
import { Pressable } from 'react-native';
import { ZoomableView } from '../../../shared/ui/photos/ZoomableView';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { useInspectionText } from '../locales';
import { AnnotatedPhoto, type AnnotatedPhotoProps } from './AnnotatedPhoto';
import { PhotoOverlay } from './PhotoOverlay';

const VERSIONS = ['marked', 'original'] as const;

interface Props extends AnnotatedPhotoProps {
  label: string;
}

/** A square photo, as wide as its parent, that opens full screen. */
export function ViewablePhoto({ label, ...photoProps }: Props) {
  const t = useInspectionText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('photo.view', { name: label })}
        onPress={() => setIsOpen(true)}
        className="aspect-square w-full overflow-hidden rounded-control bg-muted active:opacity-70"
      >
        <AnnotatedPhoto {...photoProps} variant="tile" />
      </Pressable>
      {isOpen && (
        <Viewer
          {...photoProps}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function Viewer({
  photo,
  annotation,
  ...overlayProps
}: AnnotatedPhotoProps & { title: string; onClose: () => void }) {
  const t = useInspectionText();
  const [version, setVersion] = useState<(typeof VERSIONS)[number]>('marked');
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <PhotoOverlay
      {...overlayProps}
      toolbar={
        annotation && (
          <SegmentedControl
            options={VERSIONS.map(value => ({
              value,
              label: t(`photo.${value}`),
            }))}
            value={version}
            onChange={setVersion}
          />
        )
      }
    >
      {({ width, height }) => (
        <ZoomableView
          width={width}
          height={height}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
        >
          <AnnotatedPhoto
            variant="full"
            photo={photo}
            annotation={version === 'marked' ? annotation : null}
          />
        </ZoomableView>
      )}
    </PhotoOverlay>
  );
}
