import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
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
  createRoom,
  PROJECT_NAME,
  submitBudget,
} from '../support/budgets';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('acceptance check 4: the floor formula at ¥120/m² gives a total of 1868.83', async () => {
  const { designer, project } = await createMeasuredProject();
  const draft = await createDraft(designer, project.id, []);
  await openBudget(designer);

  await pressButton('Add lines');
  await pressButton('Enter a line');
  await fillField('Item', 'Lay floor tiles');
  await fillField('Unit price', '120');
  await selectOption('Measured');
  await pressButton(/^Room/);
  await selectOption('Living room');
  await pressButton('Add');

  await expectTexts(
    'Living room · floor',
    '¥1,680.00',
    '¥134.40',
    '¥54.43',
    '¥1,868.83',
  );
  await expectSavedBudget(designer, draft.id, {
    lines: [{ qtyMode: 'formula', amount: '1680.00' }],
    fee: '134.40',
    tax: '54.43',
    total: '1868.83',
  });
});

test('acceptance check 6: an approved budget is read-only, and "New version" creates v2 as a draft', async () => {
  const { designer, reviewer, project } = await createMeasuredProject();
  const { id } = await createDraft(designer, project.id, [createLine()]);
  await submitBudget(designer, id);
  await approveBudget(reviewer, id);
  await openBudget(designer);

  await pressText('Lay floor tiles');
  await screen.findByText('Unit price');
  expect(screen.queryByLabelText('Unit price')).toBeNull();
  await pressButton('Close');
  expect(screen.queryByRole('button', { name: 'Add lines' })).toBeNull();
  await pressButton('New version');

  await screen.findByRole('button', { name: 'Submit for review' });
  expect(screen.getByRole('heading', { name: 'Budget v2' })).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a measured six-room flat becomes 40 lines and a shared PDF within 10 taps', async () => {
  const { designer } = await createMeasuredProject([
    createRoom(),
    createRoom('Main bedroom', 'bedroom'),
    createRoom('Second bedroom', 'bedroom'),
    createRoom('Kitchen', 'kitchen'),
    createRoom('Bathroom', 'bath'),
    createRoom('Balcony', 'balcony'),
  ]);
  const { services } = await renderApp({ member: designer });
  const press = jest.spyOn(userEvent, 'press');

  await pressTab('Projects');
  await pressText(PROJECT_NAME);
  await pressTab('Budget');
  await pressButton('Generate from measurement');
  const subtitle = await screen.findByText(/^Sunrise 5-904 · \d+ lines$/);
  await pressButton('More actions');
  await pressButton('Quotation PDF');
  await pressButton('Share');

  await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
  expect(
    services.fileSharer.sharedFiles[0].bytes.toString('latin1', 0, 4),
  ).toBe('%PDF');
  expect(
    Number(subtitle.props.children.match(/(\d+) lines/)[1]),
  ).toBeGreaterThanOrEqual(40);
  expect(press.mock.calls.length).toBeLessThanOrEqual(10);
  press.mockRestore();
});

test('several price items are added to several rooms at once', async () => {
  const { designer, project } = await createMeasuredProject([
    createRoom(),
    createRoom('Study', 'other'),
  ]);
  const draft = await createDraft(designer, project.id, []);
  await openBudget(designer);

  await pressButton('Pick from price list');
  await selectOption('Plasterboard ceiling', 'checkbox');
  await selectOption('Kitchen cabinet', 'checkbox');
  await pressButton(/^Add 2/);
  await selectOption('Living room', 'checkbox');
  await selectOption('Study', 'checkbox');
  await pressButton('Add 4 lines');

  const lines = ['Living room', 'Study'].flatMap(groupName => [
    { groupName, name: 'Plasterboard ceiling', qty: '14.000' },
    { groupName, name: 'Kitchen cabinet', qty: '1.000' },
  ]);
  await expectSavedBudget(designer, draft.id, { lines });
});

test('Undo restores a line whose deletion was saved', async () => {
  const { designer, project } = await createMeasuredProject();
  const draft = await createDraft(designer, project.id, [createLine()]);
  await openBudget(designer);

  await pressText('Lay floor tiles');
  await pressButton('Delete');
  const undoButton = await screen.findByRole('button', { name: 'Undo' });
  await expectSavedBudget(designer, draft.id, { lines: [] });
  await userEvent.press(undoButton);

  await expectSavedBudget(designer, draft.id, { lines: draft.lines });
});

test('a discount above the total is refused at its field', async () => {
  const { designer, project } = await createMeasuredProject();
  await createDraft(designer, project.id, [createLine()]);
  await openBudget(designer);

  await pressText('Management fee 8%');
  await fillField('Discount', '2000');
  await pressButton('Done');

  await expectTexts('Must be at most ¥1,868.83');
});

test('the take-off shows the notes of items that have the same name', async () => {
  const { designer, project } = await createMeasuredProject();
  await createDraft(designer, project.id, [
    createLine({ note: '600 × 600' }),
    createLine({ note: '800 × 800' }),
  ]);
  await openBudget(designer);

  await pressButton('More actions');
  await pressButton('Material take-off');

  await expectTexts('600 × 600', '800 × 800');
});

describe('on a narrow phone', () => {
  const window = Dimensions.get('window');
  beforeEach(() =>
    Dimensions.set({ window: { ...window, width: 320, fontScale: 1 } }),
  );
  afterEach(() => Dimensions.set({ window }));

  test('pressing the total shows the fee and tax', async () => {
    const { designer, project } = await createMeasuredProject();
    await createDraft(designer, project.id, [createLine()]);
    await openBudget(designer);
    expect(screen.queryByText('Management fee 8%')).toBeNull();

    await pressText('Total · Saved');

    await expectTexts('Management fee 8%', 'Tax 3%');
  });
});
