import { View } from 'react-native';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../shared/components/FormSheet';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import type { IconComponent } from '../../../shared/ui/Icon';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { createLengthSchema, formatLength } from '../domain/lengths';
import { useMeasurementText } from '../locales';

/** An opening or a floor adjustment. */
export interface Rectangle<Kind extends string> {
  kind: Kind;
  firstSideM: string;
  secondSideM: string;
}

interface Side {
  label: string;
  maxM: string;
}

export interface RectangleForm<Kind extends string> {
  title: string;
  kinds: readonly { value: Kind; label: string; icon: IconComponent }[];
  sides: readonly [Side, Side];
}

interface Props<Kind extends string> extends RectangleForm<Kind> {
  /** Undefined for a new one. */
  rectangle: Rectangle<Kind> | undefined;
  onSave: (rectangle: Rectangle<Kind>) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function RectangleSheet<Kind extends string>({
  title,
  kinds,
  sides,
  rectangle,
  onSave,
  onDelete,
  onClose,
}: Props<Kind>) {
  const t = useMeasurementText();
  const { form, control, createSubmitHandler } = useSchemaForm(
    z.object({
      kind: z.string(),
      firstSideM: createLengthSchema(sides[0].maxM),
      secondSideM: createLengthSchema(sides[1].maxM),
    }),
    {
      kind: rectangle?.kind ?? kinds[0].value,
      firstSideM: rectangle ? formatLength(rectangle.firstSideM) : '',
      secondSideM: rectangle ? formatLength(rectangle.secondSideM) : '',
    },
  );
  const kindField = useController({ control, name: 'kind' }).field;
  // The segmented control sets only the values of `kinds`.
  const submit = createSubmitHandler(async values =>
    onSave(values as Rectangle<Kind>),
  );

  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      submitLabel={t('room.done')}
      onSubmit={submit}
      onDelete={rectangle && onDelete}
      onClose={onClose}
    >
      <SegmentedControl
        options={kinds}
        value={kindField.value}
        onChange={kindField.onChange}
        accessibilityLabel={t('fields.type')}
      />
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="firstSideM"
          label={sides[0].label}
          unit="m"
          autoFocus={!rectangle}
          selectTextOnFocus
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name="secondSideM"
          label={sides[1].label}
          unit="m"
          onSubmitEditing={submit}
          selectTextOnFocus
          className="flex-1"
        />
      </View>
    </FormSheet>
  );
}
