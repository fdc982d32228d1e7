import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { unwrap } from '../support/api';
import {
  expectSavedBudget,
  expectTexts,
  openBudget,
} from '../support/budgetEditor';
import {
  createDraft,
  createFloorLine,
  createLine,
  createMeasuredProject,
  createRoom,
  PROJECT_NAME,
  submitBudget,
} from '../support/budgets';
import { fillField, pressButton, pressText } from '../support/interactions';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

async function editLine(label: string, text: string) {
  await pressText('Lay floor tiles');
  await fillField(label, text);
  await pressButton('Done');
}

test('an edit survives a measurement and a rate change that recalculate the draft first', async () => {
  const room = createRoom();
  const { admin, designer, project, saveRooms } = await createMeasuredProject([
    room,
  ]);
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
