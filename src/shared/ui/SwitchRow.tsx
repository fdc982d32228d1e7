import clsx from 'clsx';
import { View } from 'react-native';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

export function SwitchRow(props: ToggleRowProps) {
  return (
    <ToggleRow
      {...props}
      role="switch"
      indicator={
        <View
          className={clsx(
            'h-7 w-12 rounded-full p-0.5',
            props.value ? 'items-end bg-primary' : 'bg-muted-foreground/60',
          )}
        >
          <View className="h-6 w-6 rounded-full bg-primary-foreground" />
        </View>
      }
    />
  );
}
