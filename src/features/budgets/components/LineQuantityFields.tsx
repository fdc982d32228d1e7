import Keyboard from 'lucide-react-native/icons/keyboard';
import Link from 'lucide-react-native/icons/link';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useFormulaText } from '../../../shared/formulas/locales';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Notice } from '../../../shared/ui/Notice';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import type { Room } from '../domain/budget';
import { NAMED_GROUP, WHOLE_HOME } from '../domain/lineForm';
import { FORMULA_KINDS, FORMULA_UNITS } from '../domain/lineText';
import type { LineFormControl } from '../hooks/useLineForm';
import { useBudgetText } from '../locales';

interface Props {
  control: LineFormControl;
  rooms: readonly Room[];
}

export function LineQuantityFields({ control, rooms }: Props) {
  const t = useBudgetText();
  const tFormula = useFormulaText();
  const { field: qtyMode } = useController({ control, name: 'qtyMode' });
  const [location, unit] = useWatch({ control, name: ['location', 'unit'] });
  const isFormula = qtyMode.value === 'formula';
  const locationOptions = [
    ...rooms.map(room => ({ value: room.id, label: room.name })),
    { value: WHOLE_HOME, label: t('wholeHome') },
    { value: NAMED_GROUP, label: t('line.namedGroup') },
  ];

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('line.qtyMode')}
        options={[
          { value: 'manual', label: t('line.qtyModes.manual'), icon: Keyboard },
          { value: 'formula', label: t('line.qtyModes.formula'), icon: Link },
        ]}
        value={qtyMode.value}
        onChange={qtyMode.onChange}
      />
      <View className="flex-row gap-3">
        {isFormula ? (
          <FormSelectField
            control={control}
            name="formulaKind"
            label={t('line.formula')}
            options={FORMULA_KINDS.map(kind => ({
              value: kind,
              label: tFormula(kind),
            }))}
            className="flex-1"
          />
        ) : (
          <FormNumberField
            control={control}
            name="qty"
            label={t('line.qty')}
            unit={unit}
            selectTextOnFocus
            className="flex-1"
          />
        )}
        <FormNumberField
          control={control}
          name="unitPrice"
          label={t('line.unitPrice')}
          unit="¥"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      <FormSelectField
        control={control}
        name="location"
        label={t('line.room')}
        options={locationOptions}
      />
      {location === NAMED_GROUP && (
        <FormTextField
          control={control}
          name="groupName"
          label={t('line.groupName')}
        />
      )}
      {isFormula && <FormulaFields control={control} rooms={rooms} />}
    </>
  );
}

function FormulaFields({ control, rooms }: Props) {
  const t = useBudgetText();
  const kind = useWatch({ control, name: 'formulaKind' });
  return (
    <>
      {rooms.length === 0 && (
        <Notice tone="warning" message={t('add.noMeasurement')} />
      )}
      {kind === 'wall_to_height' && (
        <FormNumberField
          control={control}
          name="heightM"
          label={t('line.height')}
          unit="m"
          placeholder={t('line.fullHeight')}
        />
      )}
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="wastageRate"
          label={t('line.wastage')}
          unit="%"
          placeholder={t('line.none')}
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name="coveragePerUnit"
          label={t('line.coverage')}
          unit={FORMULA_UNITS[kind]}
          placeholder={t('line.none')}
          className="flex-1"
        />
      </View>
    </>
  );
}
