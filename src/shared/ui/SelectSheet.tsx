import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { CheckboxRow } from './CheckboxRow';
import { useUiText } from './locales';
import type { Option } from './Option';
import { RadioRow } from './RadioRow';
import { isValueSelected, selectValue, type Selection } from './selection';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface SelectOption<Value extends string = string>
  extends Option<Value> {
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

export interface SelectContentProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  /** Stays above the options, such as a SearchField. */
  header?: ReactNode;
  /** Shown when `options` is empty. */
  empty?: ReactNode;
}

interface Props<Value extends string> extends SelectContentProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** A single selection closes the sheet; a multiple one stays open until Done. */
export function SelectSheet<Value extends string>(
  props: Props<Value> & Selection<Value>,
) {
  const t = useUiText();
  const { isOpen, onClose, title, options, header, empty, isMultiple } = props;
  const Row = isMultiple ? CheckboxRow : RadioRow;

  function selectOption(value: Value) {
    if (!isMultiple) {
      onClose();
    }
    selectValue(props, value);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      header={header}
      footer={isMultiple && <Button label={t('done')} onPress={onClose} />}
    >
      {options.length === 0 ? (
        empty ?? (
          <Text color="muted-foreground" className="py-6 text-center">
            {t('noOptions')}
          </Text>
        )
      ) : (
        <View
          role={isMultiple ? 'group' : 'radiogroup'}
          aria-label={title}
          className="-mx-4"
        >
          {options.map(option => (
            <Row
              key={option.value}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              isDisabled={option.isDisabled}
              value={isValueSelected(props, option.value)}
              onChange={() => selectOption(option.value)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
