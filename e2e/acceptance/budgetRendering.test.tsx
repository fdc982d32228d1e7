import { screen } from '@testing-library/react-native';
import * as lineText from '../../src/features/budgets/domain/lineText';
import {
  createDraft,
  createLine,
  createMeasuredProject,
  PROJECT_NAME,
} from '../support/budgets';
import { fillField, pressButton, pressText } from '../support/interactions';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

test('editing one quantity of 500 lines renders no other row', async () => {
  const { designer, project } = await createMeasuredProject();
  const lines = Array.from({ length: 500 }, (_value, index) =>
    createLine({ name: `Item ${index}`, qty: '1' }),
  );
  await createDraft(designer, project.id, lines);
  await renderApp({ member: designer });
  await openProject(PROJECT_NAME, 'Budget');
  await pressButton(/^Open budget/);
  await screen.findByText('Item 5');
  await pressText('Item 2');
  // Every row formats its line each time it renders.
  const formatPricing = jest.spyOn(lineText, 'formatPricing');

  await fillField('Quantity', '3');
  await pressButton('Done');
  await screen.findByText('Total · Saved');

  expect(screen.getAllByText('¥60,240.00').length).toBeGreaterThan(0);
  const renderedNames = formatPricing.mock.calls.map(([line]) => line.name);
  expect(new Set(renderedNames)).toEqual(new Set(['Item 2']));
});
