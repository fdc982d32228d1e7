import { View } from 'react-native';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { MAX_HEIGHT_M, MAX_LENGTH_M } from '../domain/lengths';
import type { RoomDraft } from '../domain/roomDraft';
import { useMeasurementText } from '../locales';
import { LengthField } from './LengthField';

const DIMENSIONS = [
  { name: 'lengthM', maxM: MAX_LENGTH_M },
  { name: 'widthM', maxM: MAX_LENGTH_M },
  { name: 'heightM', maxM: MAX_HEIGHT_M },
] as const;

export interface RoomSectionProps {
  room: RoomDraft;
  /** Undefined for a read-only room. */
  onChange: ((changes: Partial<RoomDraft>) => void) | undefined;
}

export function RoomDimensions({
  room,
  onChange,
  isChecked,
}: RoomSectionProps & { isChecked: boolean }) {
  const t = useMeasurementText();
  if (!onChange) {
    const figures = DIMENSIONS.map(({ name }) => ({
      label: t(`fields.${name}`),
      value: `${room[name]} m`,
    }));
    return <FigureRow figures={figures} size="small" align="center" isInset />;
  }
  return (
    <View className="flex-row gap-2">
      {DIMENSIONS.map(({ name, maxM }) => (
        <LengthField
          key={name}
          label={t(`fields.${name}`)}
          value={room[name]}
          onChangeText={text => onChange({ [name]: text })}
          maxM={maxM}
          isRequired={isChecked}
          autoFocus={name === 'lengthM' && room.lengthM === ''}
          className="flex-1"
        />
      ))}
    </View>
  );
}
