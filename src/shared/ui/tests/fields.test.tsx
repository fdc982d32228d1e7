import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { DateTimePickerProps } from '../../ports/views';
import { Button } from '../Button';
import { DateField } from '../DateField';
import { FormChoiceChips } from '../form/FormChoiceChips';
import { FormNumberField } from '../form/FormNumberField';
import { FormSelectField } from '../form/FormSelectField';
import { TextField } from '../TextField';
import { TimeField } from '../TimeField';
import { advanceTime, renderUi } from './renderUi';

jest.useFakeTimers();
jest.mock('../../ports/DeviceServices', () => ({
  useDeviceServices: () => ({ DateTimePicker: MockDateTimePicker }),
}));

function MockDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <Button label="OK" onPress={() => onConfirm(value)} />;
}

const OPTIONS = [
  { value: 'door', label: 'Door' },
  { value: 'window', label: 'Window' },
];
const WIDTH_ERRORS = { width: { type: 'max', message: 'At most 50 m' } };

function OpeningForm({
  onSubmit = jest.fn(),
  errors = undefined as typeof WIDTH_ERRORS | undefined,
}) {
  const { control, getValues } = useForm({
    defaultValues: { width: '', kind: null, kinds: ['door'] },
    errors,
  });
  return (
    <>
      <FormNumberField control={control} name="width" label="Width" />
      <FormSelectField
        control={control}
        name="kind"
        label="Kind"
        options={OPTIONS}
      />
      <FormChoiceChips
        control={control}
        name="kinds"
        label="Kinds"
        options={OPTIONS}
        isMultiple
      />
      <Button label="Save" onPress={() => onSubmit(getValues())} />
    </>
  );
}

describe('form bindings', () => {
  test('each field writes its value to the form', async () => {
    const onSubmit = jest.fn();
    renderUi(<OpeningForm onSubmit={onSubmit} />);
    fireEvent.changeText(screen.getByLabelText('Width'), '0.90');
    fireEvent.press(screen.getByRole('button', { name: 'Kind' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Window' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Window' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Door' }));
    await advanceTime(0);
    fireEvent.press(screen.getByText('Save'));
    expect(onSubmit).toHaveBeenCalledWith({
      width: '0.90',
      kind: 'window',
      kinds: ['window'],
    });
  });

  test('a field shows the message of its error', async () => {
    renderUi(<OpeningForm errors={WIDTH_ERRORS} />);
    await advanceTime(0);
    expect(screen.getByRole('alert')).toHaveTextContent('At most 50 m');
  });
});

test('the return key moves to the next field', () => {
  renderUi(<TextField label="Name" />);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

describe('DateField', () => {
  test.each([
    [{}, '2027-01-11'],
    [{ minDate: '2027-02-01' }, '2027-02-01'],
    [{ maxDate: '2026-12-31' }, '2026-12-31'],
  ])('with limits %j the picker opens on %s', (limits, expected) => {
    const onChange = jest.fn();
    renderUi(
      <DateField
        label="Start"
        value="2027-01-11"
        onChange={onChange}
        {...limits}
      />,
    );
    fireEvent.press(screen.getByText('11 Jan 2027'));
    fireEvent.press(screen.getByText('OK'));
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('clearing reports null', () => {
    const onChange = jest.fn();
    renderUi(
      <DateField
        label="Start"
        value="2027-01-11"
        onChange={onChange}
        isClearable
      />,
    );
    fireEvent.press(screen.getByLabelText('Clear Start'));
    expect(onChange).toHaveBeenCalledWith(null);
  });
});

test('TimeField reports a 24-hour time', () => {
  const onChange = jest.fn();
  renderUi(<TimeField label="Time" value="14:05" onChange={onChange} />);
  fireEvent.press(screen.getByText('14:05'));
  fireEvent.press(screen.getByText('OK'));
  expect(onChange).toHaveBeenCalledWith('14:05');
});
