import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../shared/components/FormSheet';
import { nameSchema } from '../../../shared/forms/fieldSchemas';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCommonText } from '../../../shared/locales';
import { ChoiceChips } from '../../../shared/ui/ChoiceChips';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { ROOM_TYPES, type RoomType } from '../domain/measurement';
import { createUnusedName, type RoomIdentity } from '../domain/roomDraft';
import { useMeasurementText } from '../locales';

const identitySchema = z.object({ name: nameSchema, type: z.enum(ROOM_TYPES) });

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** Undefined for a new room. */
  room?: RoomIdentity;
  rooms: readonly RoomIdentity[];
  onSave: (identity: RoomIdentity) => void;
}

/** Asks for a room's type and name. The name follows the type until the user changes it. */
export function RoomIdentitySheet(props: Props) {
  return props.isOpen ? <OpenIdentitySheet {...props} /> : null;
}

function OpenIdentitySheet({ room, rooms, onSave, onClose }: Props) {
  const t = useMeasurementText();
  const tCommon = useCommonText();
  const otherRooms = rooms.filter(otherRoom => otherRoom !== room);
  const suggestName = (roomType: RoomType) =>
    createUnusedName(
      roomType === 'other'
        ? t('otherRoomName')
        : tCommon(`roomTypes.${roomType}`),
      otherRooms,
    );
  const initialType = room?.type ?? (rooms.length === 0 ? 'living' : 'bedroom');
  const { form, control, createSubmitHandler } = useSchemaForm(identitySchema, {
    name: room?.name ?? suggestName(initialType),
    type: initialType,
  });
  const type = useWatch({ control, name: 'type' });
  const submit = createSubmitHandler(async identity => {
    onClose();
    onSave(identity);
  });

  function changeType(newType: RoomType) {
    if (form.getValues('name') === suggestName(type)) {
      form.setValue('name', suggestName(newType));
    }
    form.setValue('type', newType);
  }

  return (
    <FormSheet
      title={t(room ? 'room.rename' : 'room.newTitle')}
      submitLabel={t(room ? 'room.done' : 'room.start')}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('fields.type')}
        options={ROOM_TYPES.map(value => ({
          value,
          label: tCommon(`roomTypes.${value}`),
        }))}
        value={type}
        onChange={changeType}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        onSubmitEditing={submit}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
