import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

interface Props {
  label: string;
  amount: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** The total in a row of its own, which shows or hides the figures above it. */
export function TotalToggle({ label, amount, isExpanded, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className="-my-2 min-h-11 flex-row flex-wrap content-center items-center gap-x-2 py-2 active:opacity-60"
    >
      <View className="flex-row items-center gap-0.5">
        <Text variant="metadata" color="muted-foreground">
          {label}
        </Text>
        <Icon
          icon={isExpanded ? ChevronDown : ChevronUp}
          size={16}
          color="info"
        />
      </View>
      <Text variant="figure" isTabular className="grow text-right">
        {amount}
      </Text>
    </Pressable>
  );
}
