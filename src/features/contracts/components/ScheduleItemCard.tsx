import Trash2 from 'lucide-react-native/icons/trash-2';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../shared/ui/Card';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { TRIGGERS } from '../domain/forms';
import type { ScheduleControl } from '../hooks/useScheduleForm';
import { useContractText } from '../locales';

interface Props {
  control: ScheduleControl;
  index: number;
  stageNames: readonly string[];
  /** Undefined for the only item. */
  onRemove?: () => void;
}

export function ScheduleItemCard({
  control,
  index,
  stageNames,
  onRemove,
}: Props) {
  const t = useContractText();
  const path = `items.${index}` as const;
  const isDateTrigger =
    useWatch({ control, name: `${path}.trigger` }) === 'date';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between">
        <Text variant="heading">
          {t('schedule.item', { number: index + 1 })}
        </Text>
        {onRemove && (
          <IconButton
            icon={Trash2}
            color="muted-foreground"
            label={t('schedule.removeItem', { number: index + 1 })}
            onPress={onRemove}
            className="-my-3 -mr-3"
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name={`${path}.name`}
          label={t('schedule.name')}
          className="flex-[3]"
        />
        <FormNumberField
          control={control}
          name={`${path}.percentage`}
          label={t('schedule.percentage')}
          unit="%"
          className="flex-[2]"
        />
      </View>
      <FormSelectField
        control={control}
        name={`${path}.trigger`}
        label={t('instalment.trigger')}
        options={TRIGGERS.map(value => ({
          value,
          label: t(
            value === 'date'
              ? 'schedule.afterSigning'
              : `instalment.triggers.${value}`,
          ),
        }))}
      />
      {isDateTrigger ? (
        <FormNumberField
          isInteger
          control={control}
          name={`${path}.daysAfterSigning`}
          label={t('schedule.daysAfterSigning')}
          unit={t('fields.days')}
        />
      ) : (
        <FormSelectField
          control={control}
          name={`${path}.stageName`}
          label={t('fields.stage')}
          options={stageNames.map(name => ({ value: name, label: name }))}
        />
      )}
    </Card>
  );
}
