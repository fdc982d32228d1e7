import { screen } from '@testing-library/react-native';
import {
  expectSavedBudget,
  expectTexts,
  openBudget,
} from '../support/budgetEditor';
import {
  approveBudget,
  createDraft,
  createLine,
  createMeasuredProject,
  PROJECT_NAME,
  rejectBudget,
  submitBudget,
} from '../support/budgets';
import { fillField, pressButton, pressText } from '../support/interactions';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

async function createProjectWithSubmission(line = createLine()) {
  const company = await createMeasuredProject();
  const { id } = await createDraft(company.designer, company.project.id, [
    line,
  ]);
  await submitBudget(company.designer, id);
  return { ...company, budgetId: id };
}

test('the reviewer sees an overridden rate and a discount, and approves', async () => {
  const { designer, reviewer, project } = await createMeasuredProject();
  const draft = await createDraft(designer, project.id, [createLine()]);
  const { unmount } = await openBudget(designer);
  await pressText('Management fee 8%');
  await fillField('Management fee', '5');
  await fillField('Discount', '16.92');
  await pressButton('Done');
  await pressButton('Submit for review');
  await screen.findByRole('button', { name: 'New version' });
  unmount();

  await openBudget(reviewer);
  await expectTexts('Management fee 5% (usually 8%)', '−¥16.92', '¥1,800.00');
  await pressButton('Approve');
  await pressButton('Confirm approval');

  await expectSavedBudget(reviewer, draft.id, { state: 'approved' });
});

test('the reviewer sees what changed since the previous version', async () => {
  const line = createLine();
  const { designer, reviewer, project } = await createProjectWithSubmission(
    line,
  );
  const { id } = await createDraft(designer, project.id, [
    { ...line, qty: '15' },
  ]);
  await submitBudget(designer, id);
  await openBudget(reviewer);

  await pressText('1 change since v1');

  await expectTexts('Quantity: 14.00 m² → 15.00 m²', '+¥120.00');
});

test('the reviewer is told of a line that is not on the price list', async () => {
  const { reviewer } = await createProjectWithSubmission();

  await openBudget(reviewer);

  await expectTexts('1 line is off the price list');
});

test('the new version of a rejected budget shows the reviewer’s comment', async () => {
  const { designer, reviewer, budgetId } = await createProjectWithSubmission();
  await rejectBudget(reviewer, budgetId, 'Add the balcony');
  await renderApp({ member: designer });
  await openProject(PROJECT_NAME, 'Budget');

  await pressButton('Revise v1');

  await screen.findByRole('heading', { name: 'Budget v2' });
  await expectTexts('Qian Hui’s comment on v1', 'Add the balcony');
});

test('"New version" opens the draft that already exists', async () => {
  const { designer, reviewer, project, budgetId } =
    await createProjectWithSubmission();
  await approveBudget(reviewer, budgetId);
  await createDraft(designer, project.id, [createLine()]);
  await openBudget(designer);

  await pressButton('New version');

  expect(
    await screen.findByRole('heading', { name: 'Budget v2' }),
  ).toBeOnTheScreen();
});
