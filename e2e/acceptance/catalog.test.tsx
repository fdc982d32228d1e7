import { screen, userEvent } from '@testing-library/react-native';
import { createCompany, unwrap, type Member } from '../support/api';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

let admin: Member;

beforeEach(async () => {
  admin = await createCompany();
});

async function openAdminScreen(title: string) {
  await renderApp({ member: admin });
  await pressTab('Me');
  await pressText(title);
}

async function pressControl(
  role: 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function fetchStageTemplate() {
  const { items } = await unwrap(admin.api.GET('/stage-templates'));
  return items[0];
}

test('a new price item appears in the price list', async () => {
  await openAdminScreen('Price list');
  await pressButton('Add price item');
  await fillField('Name', 'Arched opening');
  await fillField('Unit price', '１２８０。5');
  await pressControl('radio', 'piece');
  await fillField('Category', 'Carpentry');
  await saveForm();

  expect(await screen.findByText('¥1,280.50')).toBeOnTheScreen();
});

test('a price with three decimals is refused at its field', async () => {
  await openAdminScreen('Price list');
  await pressText('Kitchen cabinet');
  await fillField('Unit price', '12.345');
  await pressButton('Save');

  expect(
    await screen.findByText('Use at most 2 decimal places'),
  ).toBeOnTheScreen();
});

test('a stage template keeps a moved and an added stage', async () => {
  await openAdminScreen('Stage templates');
  await pressText('Full renovation');
  await pressButton('Reorder Demolition');
  await pressButton('Move down');
  await screen.findByText('Day 9 to 13');
  await pressButton('Add stage');
  await fillField('Stage name', 'Furnishing');
  await fillField('Duration', '3');
  await pressButton('Done');
  await saveForm();

  const names = (await fetchStageTemplate()).items.map(({ name }) => name);
  expect([names[1], names.at(-1)]).toEqual(['Demolition', 'Furnishing']);
});

test('a template that a colleague changed meanwhile is not replaced without a warning', async () => {
  await openAdminScreen('Stage templates');
  await pressText('Full renovation');
  await pressText('Cleaning');
  await pressButton('Remove');
  const { id, updatedAt } = await fetchStageTemplate();
  await unwrap(
    admin.api.PATCH('/stage-templates/{template_id}', {
      params: { path: { template_id: id } },
      body: { updatedAt, name: 'Standard' },
    }),
  );
  await pressButton('Save');

  expect(
    await screen.findByText(/Someone else changed this/),
  ).toBeOnTheScreen();
});

test('a new checklist keeps the weight and the critical mark of its item', async () => {
  await openAdminScreen('Checklist templates');
  await pressButton('New template');
  await fillField('Template name', 'Windows');
  await pressButton('Add item');
  await fillField('What to check', 'Frames are sealed');
  await fillField('Weight', '5');
  await pressControl('switch', 'Critical');
  await pressButton('Done');
  await saveForm();

  const { items: checklists } = await unwrap(
    admin.api.GET('/checklist-templates'),
  );
  expect(checklists.at(-1)).toMatchObject({
    name: 'Windows',
    items: [{ text: 'Frames are sealed', weight: 5, isCritical: true }],
  });
});

test('a template without items cannot be saved', async () => {
  await openAdminScreen('Checklist templates');
  await pressButton('New template');
  await fillField('Template name', 'Windows');
  await pressButton('Save');

  expect(
    await screen.findByText('Add at least one item before saving.'),
  ).toBeOnTheScreen();
});

test('a budget template takes a price item with its formula for one room type', async () => {
  await openAdminScreen('Budget templates');
  await pressText('Standard flat');
  await pressControl('radio', /^Balcony/);
  await pressButton('Add items');
  await pressControl('checkbox', 'New brick wall');
  await pressButton('Add 1 item');
  await pressText('New brick wall');
  await pressControl('radio', 'Wall to a height');
  await fillField('Height', '1.1');
  await pressButton('Done');
  await saveForm();

  const { items: templates } = await unwrap(admin.api.GET('/budget-templates'));
  expect(templates[0].lines.at(-1)).toMatchObject({
    roomType: 'balcony',
    formulaKind: 'wall_to_height',
    heightM: '1.100',
  });
});
