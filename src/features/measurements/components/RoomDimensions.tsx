import { memo } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { MAX_HEIGHT_M, MAX_LENGTH_M } from '../domain/lengths';
import type { RoomChangeHandler, RoomDraft } from '../domain/roomDraft';
import { useMeasurementText } from '../locales';
import { LengthField } from './LengthField';

const DIMENSION_NAMES = ['lengthM', 'widthM', 'heightM'] as const;
/** A longer value needs the space of the unit. A narrow screen has the unit in the label. */
const MAX_LENGTH_WITH_UNIT = 4;

interface Props {
  room: RoomDraft;
  /** Undefined for a read-only room. */
  onChange: RoomChangeHandler | undefined;
  isValidated: boolean;
}

export function RoomDimensions({ room, onChange, isValidated }: Props) {
  const t = useMeasurementText();
  if (!onChange) {
    const figures = DIMENSION_NAMES.map(name => ({
      label: t(`fields.${name}`),
      value: `${room[name]} m`,
    }));
    return <FigureRow figures={figures} size="small" align="center" isInset />;
  }
  return (
    <View className="flex-row gap-2">
      {DIMENSION_NAMES.map(name => (
        <DimensionField
          key={name}
          name={name}
          text={room[name]}
          onChange={onChange}
          isRequired={isValidated}
        />
      ))}
    </View>
  );
}

interface FieldProps {
  name: (typeof DIMENSION_NAMES)[number];
  text: string;
  onChange: RoomChangeHandler;
  isRequired: boolean;
}

const DimensionField = memo(
  ({ name, text, onChange, isRequired }: FieldProps) => {
    const t = useMeasurementText();
    const isNarrow = useIsNarrow();
    const label = t(`fields.${name}`);
    return (
      <LengthField
        label={isNarrow ? `${label} m` : label}
        value={text}
        onChangeText={newText => onChange({ [name]: newText })}
        unit={isNarrow || text.length > MAX_LENGTH_WITH_UNIT ? undefined : 'm'}
        maxM={name === 'heightM' ? MAX_HEIGHT_M : MAX_LENGTH_M}
        isRequired={isRequired}
        autoFocus={name === 'lengthM' && text === ''}
        className="flex-1"
      />
    );
  },
);
