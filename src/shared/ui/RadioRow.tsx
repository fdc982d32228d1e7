import clsx from 'clsx';
import { View } from 'react-native';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

export function RadioRow(props: ToggleRowProps) {
  return (
    <ToggleRow
      {...props}
      role="radio"
      indicator={
        <View
          className={clsx(
            'h-[22px] w-[22px] rounded-full',
            props.value
              ? 'border-[7px] border-primary bg-primary-foreground'
              : 'border-[1.5px] border-muted-foreground',
          )}
        />
      }
    />
  );
}
