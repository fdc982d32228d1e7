import AppWindow from 'lucide-react-native/icons/app-window';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { memo } from 'react';
import {
  calculateOpeningArea,
  type Opening,
} from '../../../shared/domain/rooms';
import { getFieldErrorMessage } from '../../../shared/errors/errorMessages';
import { MAX_HEIGHT_M, MAX_LENGTH_M } from '../domain/lengths';
import { MAX_OPENING_COUNT } from '../domain/measurement';
import type { RoomChangeHandler } from '../domain/roomDraft';
import { useMeasurementText } from '../locales';
import { RectangleSection } from './RectangleSection';
import type { Rectangle } from './RectangleSheet';

function convertToOpening({
  kind,
  firstSideM,
  secondSideM,
}: Rectangle<Opening['kind']>): Opening {
  return { kind, widthM: firstSideM, heightM: secondSideM };
}

interface Props {
  openings: Opening[];
  hasError: boolean | undefined;
  /** Undefined for a read-only room. */
  onChange: RoomChangeHandler | undefined;
}

export const OpeningsSection = memo(
  ({ openings, hasError, onChange }: Props) => {
    const t = useMeasurementText();
    return (
      <RectangleSection<Opening['kind']>
        title={t('openings.title')}
        addLabel={t('openings.add')}
        emptyText={t('openings.empty')}
        error={
          hasError ? getFieldErrorMessage('openings_exceed_wall') : undefined
        }
        maxCount={MAX_OPENING_COUNT}
        form={{
          title: t('openings.formTitle'),
          kinds: [
            { value: 'door', label: t('openings.door'), icon: DoorOpen },
            { value: 'window', label: t('openings.window'), icon: AppWindow },
          ],
          sides: [
            { label: t('openings.width'), maxM: MAX_LENGTH_M },
            { label: t('openings.height'), maxM: MAX_HEIGHT_M },
          ],
        }}
        rectangles={openings.map(({ kind, widthM, heightM }) => ({
          kind,
          firstSideM: widthM,
          secondSideM: heightM,
        }))}
        getAreaChange={rectangle =>
          calculateOpeningArea(convertToOpening(rectangle)).neg()
        }
        onChange={
          onChange &&
          (rectangles =>
            onChange({ openings: rectangles.map(convertToOpening) }))
        }
      />
    );
  },
);
