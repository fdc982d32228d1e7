import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { unwrap, type Member } from '../support/api';
import {
  approveBudget,
  createDraft,
  createFloorLine,
  createLine,
  createMeasuredProject,
  createRoom,
  fetchBudget,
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
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

async function openBudget(member: Member) {
  const app = await renderApp({ member });
  await openProject(PROJECT_NAME, 'Budget');
  await pressButton(/^Open budget/);
  await screen.findByRole('radio', { name: 'By room' });
  return app;
}

async function editLine(label: string, text: string) {
  await pressText('Lay floor tiles');
  await fillField(label, text);
  await pressButton('Done');
}

async function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  }
}

async function expectSavedBudget(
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
  const { designer, reviewer, project } = await createMeasuredProject();
  const line = createLine();
  await submitBudget(
    designer,
    (
      await createDraft(designer, project.id, [line])
    ).id,
  );
  await submitBudget(
    designer,
    (
      await createDraft(designer, project.id, [{ ...line, qty: '15' }])
    ).id,
  );
  await openBudget(reviewer);

  await pressText('1 change since v1');

  await expectTexts('Quantity: 14.00 m² → 15.00 m²', '+¥120.00');
});

describe('autosave', () => {
  test('an edit survives a measurement and a rate change that recalculate the draft first', async () => {
    const room = createRoom();
    const { admin, designer, project, saveRooms } = await createMeasuredProject(
      [room],
    );
    const draft = await createDraft(designer, project.id, [
      createFloorLine(room),
    ]);
    const { services } = await openBudget(designer);
    const sendRequest = services.fetch;
    services.fetch = async request => {
      if (request.method === 'PATCH') {
        services.fetch = sendRequest;
        await saveRooms([{ ...room, lengthM: '5' }]);
        const { membership } = await unwrap(admin.api.GET('/me'));
        const body = {
          updatedAt: membership!.company.updatedAt,
          feeRate: '0.1',
        };
        await unwrap(admin.api.PATCH('/company', { body }));
      }
      return sendRequest(request);
    };

    await editLine('Unit price', '100');

    await expectTexts(
      '17.50 m² × ¥100.00',
      'Management fee 10%',
      'Total · Saved',
    );
    await expectSavedBudget(designer, draft.id, {
      lines: [{ qty: '17.500', unitPrice: '100.00' }],
      fee: '175.00',
    });
  });

  test('an edit made offline is saved after a restart', async () => {
    const { designer, project } = await createMeasuredProject();
    const draft = await createDraft(designer, project.id, [createLine()]);
    const { services: previousServices, unmount } = await openBudget(designer);
    previousServices.network.setOnline(false);
    await editLine('Quantity', '20');
    await expectTexts('1 change isn’t saved yet');
    unmount();

    const services = createFakeServices({
      serverUrl: previousServices.presetServerUrl,
      previousServices,
    });
    services.network.setOnline(true);
    await renderApp({ services });
    await openProject(PROJECT_NAME, 'Budget');

    await expectSavedBudget(designer, draft.id, { subtotal: '2400.00' });
  });

  test('an edit that a submission overtakes goes into the new version', async () => {
    const { admin, designer, project } = await createMeasuredProject();
    const draft = await createDraft(designer, project.id, [createLine()]);
    const { services } = await openBudget(designer);
    services.network.setOnline(false);
    await editLine('Quantity', '20');
    await submitBudget(admin, draft.id);
    services.network.setOnline(true);

    await expectTexts(/^This version was submitted first/);
    await pressButton('New version');

    await screen.findByRole('heading', { name: 'Budget v2' });
    await expectTexts('20.00 m² × ¥120.00', 'Total · Saved');
  });
});
