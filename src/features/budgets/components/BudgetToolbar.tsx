import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../shared/ui/Chip';
import type { Grouping } from '../domain/grouping';
import { useBudgetText } from '../locales';

const GROUPINGS = ['category', 'room'] as const;

interface Props {
  grouping: Grouping;
  onChangeGrouping: (grouping: Grouping) => void;
  action: ReactNode;
}

export function BudgetToolbar({ grouping, onChangeGrouping, action }: Props) {
  const t = useBudgetText();
  return (
    <View className="flex-row flex-wrap items-center justify-between px-5 pb-1">
      <View
        role="radiogroup"
        aria-label={t('editor.grouping')}
        className="flex-row gap-1.5"
      >
        {GROUPINGS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`editor.groupings.${value}`)}
            isSelected={value === grouping}
            onPress={() => onChangeGrouping(value)}
          />
        ))}
      </View>
      {action}
    </View>
  );
}
