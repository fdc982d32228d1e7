import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function selectOption(
  name: string,
  role: 'radio' | 'checkbox' = 'radio',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressText(text: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByText(text));
}

/** Replaces the text of the field with `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
