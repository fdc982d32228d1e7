import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { renderUi } from '../../../ui/tests/renderUi';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';
import { IosDateTimePicker } from '../IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date(2027, 2, 5);

const createProps = () => ({
  mode: 'date' as const,
  value: new Date(2027, 0, 1),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  test('Done confirms the selection', () => {
    const props = createProps();
    renderUi(<IosDateTimePicker {...props} />);

    const picker = screen.UNSAFE_getByType(NativeDateTimePicker);
    fireEvent(picker, 'valueChange', {}, CHOSEN_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  test('Cancel closes the dialog', () => {
    const props = createProps();
    renderUi(<IosDateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  test('a new render does not reopen the dialog', () => {
    render(<AndroidDateTimePicker {...createProps()} />);

    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the selection goes to the latest onConfirm', () => {
    const latestProps = createProps();
    render(<AndroidDateTimePicker {...createProps()} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);

    const [options] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;
    options.onValueChange({}, CHOSEN_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });
});
