import { View } from 'react-native';
import { formatDecimal } from '../../../shared/domain/decimals';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import type { ScheduleItem } from '../domain/types';
import { useContractText } from '../locales';

interface Props {
  items: readonly ScheduleItem[];
  onOpen?: (index: number) => void;
}

export function ScheduleRows({ items, onOpen }: Props) {
  const t = useContractText();

  function describeTrigger({
    trigger,
    daysAfterSigning,
    stageName,
  }: ScheduleItem) {
    if (trigger !== 'date') {
      return t(`instalment.waiting.${trigger}`, { stage: stageName });
    }
    return daysAfterSigning > 0
      ? t('schedule.dueAfterSigning', { count: daysAfterSigning })
      : t('schedule.dueOnSigning');
  }

  return (
    <RowGroup>
      {items.map((item, index) => (
        <ListRow
          key={index}
          title={item.name}
          subtitle={describeTrigger(item)}
          leading={
            <View className="min-h-10 min-w-14 items-center justify-center rounded-control bg-info-surface px-2">
              <Text weight="semibold" color="info" isTabular>
                {`${formatDecimal(item.percentage)}%`}
              </Text>
            </View>
          }
          onPress={onOpen && (() => onOpen(index))}
        />
      ))}
    </RowGroup>
  );
}
