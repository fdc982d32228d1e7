import { screen, waitFor } from '@testing-library/react-native';
import type { Member } from './api';
import { fetchBudget, PROJECT_NAME } from './budgets';
import { pressButton } from './interactions';
import { openProject } from './projects';
import { renderApp } from './renderApp';

export async function openBudget(member: Member) {
  const app = await renderApp({ member });
  await openProject(PROJECT_NAME, 'Budget');
  await pressButton(/^Open budget/);
  await screen.findByRole('radio', { name: 'By room' });
  return app;
}

export async function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  }
}

export async function expectSavedBudget(
  member: Member,
  budgetId: string,
  expected: object,
) {
  await waitFor(
    async () =>
      expect(await fetchBudget(member, budgetId)).toMatchObject(expected),
    { interval: 300 },
  );
}
