import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
}

/** Tiles share the width of a `flex-row gap-2` parent. */
export function ActionTile({ icon, label, onPress }: Props) {
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={label}
      hasPadding={false}
      className="min-h-16 flex-1 items-center gap-1 px-0.5 py-3"
    >
      <Icon icon={icon} color="info" />
      <Text variant="label" weight="medium" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
