import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { Icon } from '../../../shared/ui/Icon';
import { Text, type TextColor } from '../../../shared/ui/Text';

interface Props {
  label: string;
  amount: string;
  caption: string;
  color?: TextColor;
  /** Undefined for a total without records. */
  onPress: (() => void) | undefined;
  children?: ReactNode;
}

export function TotalCard({
  label,
  amount,
  caption,
  color,
  onPress,
  children,
}: Props) {
  return (
    <Card className="gap-3" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Figure
            label={label}
            labelPosition="above"
            value={formatMoney(amount)}
            color={color}
          />
          <Text variant="metadata" color="muted-foreground">
            {caption}
          </Text>
        </View>
        {onPress && <Icon icon={ChevronRight} color="muted-foreground" />}
      </View>
      {children}
    </Card>
  );
}
