import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

export function CheckboxRow(props: ToggleRowProps) {
  return (
    <ToggleRow
      {...props}
      role="checkbox"
      indicator={
        <View
          className={clsx(
            'h-[22px] w-[22px] items-center justify-center rounded-md',
            props.value
              ? 'bg-primary'
              : 'border-[1.5px] border-muted-foreground',
          )}
        >
          {props.value && (
            <Icon icon={Check} size={16} color="primary-foreground" />
          )}
        </View>
      }
    />
  );
}
