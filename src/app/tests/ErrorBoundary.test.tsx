import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from '../../shared/ui/Text';
import { UiProvider } from '../../shared/ui/UiProvider';
import { ErrorBoundary } from '../ErrorBoundary';

let isBroken: boolean;

function Content() {
  if (isBroken) {
    throw new Error('Content cannot render while isBroken=true.');
  }
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  isBroken = true;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
    { wrapper: UiProvider },
  );
});

test('a render error shows the crash screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('restarting renders the content again', async () => {
  isBroken = false;

  await userEvent.press(
    screen.getByRole('button', { name: 'Restart Mortise' }),
  );

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
