import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import type { DateTimePickerProps } from '../../ports/views';

/** Opens the system dialog once per `mode`. The library's component resets the selection on every render. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode } = props;
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const { value, minimumDate, maximumDate } = latestProps.current;
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, date) => latestProps.current.onConfirm(date),
      onDismiss: () => latestProps.current.onCancel(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
