import { useState } from 'react';
import { getErrorMessage } from '../errors/errorMessages';
import type { Photo } from '../media/photo';
import { PhotoField } from '../media/PhotoField';
import { useMediaUpload } from '../media/useMediaUpload';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SignaturePad } from '../ui/SignaturePad';
import type { Stroke } from '../ui/SignatureView';
import { Text } from '../ui/Text';
import { useMoneyText } from './locales';
import { MAX_AGREEMENT_PHOTO_COUNT } from './schemas';
import type { Evidence } from './types';

const METHODS = ['signature', 'photos'] as const;

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** What the customer agrees to. */
  statement: string;
  onSign: (evidence: Evidence) => Promise<unknown>;
}

/** Takes the customer's signature or photos of the signed paper. Closing keeps the input. */
export function SigningSheet({ statement, onSign, ...sheetProps }: Props) {
  const t = useMoneyText();
  const { uploadPhoto } = useMediaUpload();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('signature');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [error, setError] = useState<string>();
  const isOnPhone = method === 'signature';

  function withErrorReset<Value>(setValue: (value: Value) => void) {
    return (value: Value) => {
      setError(undefined);
      setValue(value);
    };
  }

  async function submitEvidence() {
    if ((isOnPhone ? strokes : photos).length === 0) {
      setError(t(`signing.missing.${method}`));
      return;
    }
    try {
      await onSign(
        isOnPhone
          ? { signature: strokes }
          : { photos: await Promise.all(photos.map(uploadPhoto)) },
      );
      sheetProps.onClose();
    } catch (cause) {
      setError(getErrorMessage(cause));
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('signing.confirm')} onPress={submitEvidence} />}
    >
      <Text>{statement}</Text>
      <SegmentedControl
        options={METHODS.map(value => ({
          value,
          label: t(`signing.methods.${value}`),
        }))}
        value={method}
        onChange={withErrorReset(setMethod)}
      />
      {isOnPhone ? (
        <SignaturePad
          label={t('signing.signature')}
          strokes={strokes}
          onChange={withErrorReset(setStrokes)}
          error={error}
        />
      ) : (
        <PhotoField
          label={t('signing.photos')}
          hint={t('signing.privacy')}
          photos={photos}
          maxCount={MAX_AGREEMENT_PHOTO_COUNT}
          onChange={withErrorReset(setPhotos)}
          error={error}
        />
      )}
    </Sheet>
  );
}
