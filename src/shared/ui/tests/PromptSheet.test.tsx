import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { PromptSheet } from '../PromptSheet';
import { advanceTime, renderUi } from './renderUi';

jest.useFakeTimers();

function renderPrompt(
  overrides: Partial<ComponentProps<typeof PromptSheet>> = {},
) {
  const props = { onSubmit: jest.fn(), onClose: jest.fn(), ...overrides };
  renderUi(
    <PromptSheet
      isOpen
      title="Reject design"
      label="Comment"
      submitLabel="Reject"
      {...props}
    />,
  );
  return props;
}

async function typeAndPress(text: string, buttonName: string) {
  fireEvent.changeText(screen.getByLabelText('Comment'), text);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(0);
}

test('submits the trimmed text and closes', async () => {
  const { onSubmit, onClose } = renderPrompt();
  await typeAndPress(' Too dark ', 'Reject');
  expect(onSubmit).toHaveBeenCalledWith('Too dark');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('blank text is refused at the field', async () => {
  const { onSubmit } = renderPrompt();
  await typeAndPress('  ', 'Reject');
  expect(screen.getByRole('alert')).toHaveTextContent('This is required');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('text that differs from expectedText is refused', async () => {
  const { onSubmit } = renderPrompt({ expectedText: 'Riverside' });
  await typeAndPress('River', 'Reject');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Type “Riverside” to confirm',
  );
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a rejected submission keeps the text and shows the error', async () => {
  const { onClose } = renderPrompt({
    onSubmit: () => Promise.reject(new Error('Network error')),
    getErrorMessage: () => 'You are offline',
  });
  await typeAndPress('Too dark', 'Reject');
  expect(screen.getByRole('alert')).toHaveTextContent('You are offline');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Too dark');
  expect(onClose).not.toHaveBeenCalled();
});

test('closing with typed text asks first', async () => {
  const { onClose } = renderPrompt();
  await typeAndPress('Too dark', 'Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
