import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the confirmation with `title` and presses its button, whose `name` the screen may repeat. */
export async function confirmAction(
  title: string,
  name: string,
): Promise<void> {
  await screen.findByText(title);
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}
