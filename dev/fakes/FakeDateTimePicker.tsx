import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/shared/ports/views';

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID={`${props.mode}-picker`} {...props} />;
}

/** Waits for the picker of `mode` to open, and confirms `value`. */
export async function confirmPicker(
  mode: DateTimePickerProps['mode'],
  value: Date,
): Promise<void> {
  fireEvent(await screen.findByTestId(`${mode}-picker`), 'confirm', value);
}
