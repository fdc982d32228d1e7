import SquareMinus from 'lucide-react-native/icons/square-minus';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { memo } from 'react';
import {
  calculateAdjustmentArea,
  type FloorAdjustment,
} from '../../../shared/domain/rooms';
import { getFieldErrorMessage } from '../../../shared/errors/errorMessages';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { MAX_LENGTH_M, MAX_PERIMETER_M } from '../domain/lengths';
import { MAX_ADJUSTMENT_COUNT } from '../domain/measurement';
import type { RoomChangeHandler } from '../domain/roomDraft';
import { useMeasurementText } from '../locales';
import { LengthField } from './LengthField';
import { RectangleSection } from './RectangleSection';
import type { Rectangle } from './RectangleSheet';

function convertToAdjustment({
  kind,
  firstSideM,
  secondSideM,
}: Rectangle<FloorAdjustment['operation']>): FloorAdjustment {
  return { operation: kind, lengthM: firstSideM, widthM: secondSideM };
}

interface Props {
  floorAdjustments: FloorAdjustment[];
  measuredPerimeterM: string;
  hasError: boolean | undefined;
  /** Undefined for a read-only room. */
  onChange: RoomChangeHandler | undefined;
}

export const IrregularShapeSection = memo(
  ({ floorAdjustments, measuredPerimeterM, hasError, onChange }: Props) => {
    const t = useMeasurementText();
    return (
      <>
        <RectangleSection<FloorAdjustment['operation']>
          title={t('shape.title')}
          addLabel={t('shape.addAdjustment')}
          emptyText={t('shape.empty')}
          error={hasError ? getFieldErrorMessage('no_floor_left') : undefined}
          maxCount={MAX_ADJUSTMENT_COUNT}
          form={{
            title: t('shape.formTitle'),
            kinds: [
              { value: 'add', label: t('shape.add'), icon: SquarePlus },
              {
                value: 'subtract',
                label: t('shape.subtract'),
                icon: SquareMinus,
              },
            ],
            sides: [
              { label: t('shape.length'), maxM: MAX_LENGTH_M },
              { label: t('shape.width'), maxM: MAX_LENGTH_M },
            ],
          }}
          rectangles={floorAdjustments.map(
            ({ operation, lengthM, widthM }) => ({
              kind: operation,
              firstSideM: lengthM,
              secondSideM: widthM,
            }),
          )}
          getAreaChange={rectangle =>
            calculateAdjustmentArea(convertToAdjustment(rectangle))
          }
          onChange={
            onChange &&
            (rectangles =>
              onChange({
                floorAdjustments: rectangles.map(convertToAdjustment),
              }))
          }
        />
        {onChange && (
          <LengthField
            label={t('shape.perimeter')}
            hint={t('shape.perimeterHint')}
            value={measuredPerimeterM}
            onChangeText={text => onChange({ measuredPerimeterM: text })}
            maxM={MAX_PERIMETER_M}
          />
        )}
        {!onChange && measuredPerimeterM !== '' && (
          <KeyValueRow
            variant="plain"
            label={t('shape.perimeter')}
            value={`${measuredPerimeterM} m`}
          />
        )}
      </>
    );
  },
);
