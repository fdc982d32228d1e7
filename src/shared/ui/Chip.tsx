import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
}: Props) {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 items-center justify-center rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        <Text
          variant="metadata"
          weight="medium"
          color={isSelected ? 'primary-foreground' : 'foreground'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
