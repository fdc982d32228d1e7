import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../Button';
import { advanceTime } from './renderUi';

jest.useFakeTimers();

function querySpinner() {
  return screen.queryByTestId('button-spinner', {
    includeHiddenElements: true,
  });
}

test('a double tap submits once', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a rejected submission can be repeated', async () => {
  const onPress = jest.fn(() => Promise.reject(new Error('Network error')));
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  await advanceTime(0);
  fireEvent.press(screen.getByRole('button'));
  await advanceTime(0);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('the spinner appears after 400 ms of loading', async () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);
  await advanceTime(399);
  expect(querySpinner()).toBeNull();
  await advanceTime(1);
  expect(querySpinner()).not.toBeNull();
});

test.each(['isDisabled', 'isLoading'])('%s ignores presses', propName => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).not.toHaveBeenCalled();
});
