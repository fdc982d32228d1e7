import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { useUiText } from './locales';
import { Text } from './Text';

export interface PickerFieldBaseProps extends FieldProps {
  placeholder?: string;
  isDisabled?: boolean;
}

interface Props extends PickerFieldBaseProps {
  /** The chosen value as the user reads it. */
  valueText: string | null | undefined;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  icon?: IconComponent;
  /** The sheet or dialog that the field opens. */
  children?: ReactNode;
}

/** A field that opens a picker: the base of SelectField, DateField and record pickers. */
export function PickerField({
  valueText,
  placeholder,
  onPress,
  onClear,
  icon = ChevronDown,
  isDisabled,
  children,
  ...frameProps
}: Props) {
  const t = useUiText();
  const { label, error } = frameProps;
  const clear = valueText && !isDisabled ? onClear : undefined;
  return (
    <FieldFrame {...frameProps}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border',
          error ? 'border-destructive' : 'border-border',
          isDisabled ? 'bg-muted' : 'bg-card',
        )}
      >
        <Pressable
          role="button"
          aria-label={label}
          accessibilityValue={{ text: valueText ?? undefined }}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className={clsx(
            'min-h-[46px] flex-1 flex-row items-center gap-1 py-1 pl-3 active:opacity-60',
            !clear && 'pr-3',
          )}
        >
          <Text
            color={valueText ? 'foreground' : 'muted-foreground'}
            numberOfLines={2}
            className="flex-1"
          >
            {valueText || (placeholder ?? t('select'))}
          </Text>
          {!clear && <Icon icon={icon} size={18} color="muted-foreground" />}
        </Pressable>
        {clear && (
          <IconButton
            icon={X}
            color="muted-foreground"
            label={t('clearField', { label })}
            onPress={clear}
          />
        )}
        {children}
      </View>
    </FieldFrame>
  );
}
