import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

interface Props {
  groupKey: string;
  title: string;
  subtotal: string;
  isExpanded: boolean;
  onToggle: (groupKey: string) => void;
}

export const GroupHeaderRow = memo(GroupHeaderRowView);

function GroupHeaderRowView({
  groupKey,
  title,
  subtotal,
  isExpanded,
  onToggle,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onToggle(groupKey)}
      className={clsx(
        'min-h-11 flex-row items-center gap-2 rounded-t-card border border-border bg-muted px-4 py-2.5 active:opacity-70',
        !isExpanded && 'mb-3 rounded-b-card',
      )}
    >
      <Icon
        icon={isExpanded ? ChevronDown : ChevronRight}
        size={16}
        color="muted-foreground"
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <Text weight="semibold" numberOfLines={2} className="grow basis-20">
          {title}
        </Text>
        <Text weight="semibold" isTabular>
          {formatMoney(subtotal)}
        </Text>
      </View>
    </Pressable>
  );
}
