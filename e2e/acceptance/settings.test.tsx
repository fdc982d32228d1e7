import { screen, userEvent } from '@testing-library/react-native';
import {
  createCompany,
  addMember,
  unwrap,
  uploadPhoto,
  type Member,
} from '../support/api';
import { confirmAction } from '../support/confirmAction';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getServerUrl } from '../support/startServer';
import { createSite } from '../support/sync/createSite';

async function openMe(member: Member, rowTitle?: string) {
  const app = await renderApp({ member });
  await pressTab('Me');
  if (rowTitle) {
    await pressText(rowTitle);
  }
  return app;
}

async function saveCompany(admin: Member) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return (await unwrap(admin.api.GET('/me'))).membership?.company;
}

async function pressRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('a member who is not an admin sees no company settings', async () => {
  await openMe(await addMember(await createCompany(), ['sales']));

  expect(await screen.findByText('Notification settings')).toBeOnTheScreen();
  expect(screen.queryByText('Staff and invites')).not.toBeOnTheScreen();
});

test('a member changes their own name', async () => {
  await openMe(await addMember(await createCompany(), ['pm']));

  await pressButton('Edit your name');
  await fillField('Your name', '邓凯');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: '邓凯' }),
  ).toBeOnTheScreen();
});

test('the chosen language applies at once', async () => {
  await openMe(await createCompany(), 'Language');

  await pressRadio('简体中文');

  expect(await screen.findByText('员工与邀请')).toBeOnTheScreen();
});

test('percentages are saved as rates', async () => {
  const admin = await createCompany();
  await openMe(admin, 'Fee rates');

  await fillField('Tax', '3。41');

  expect(await saveCompany(admin)).toMatchObject({
    feeRate: '0.0800',
    taxRate: '0.0341',
  });
});

test.each([
  ['', 'This is required'],
  ['100.01', 'Must be at most 100'],
  ['3.415', 'Use at most 2 decimal places'],
])('the rate "%s" shows an error at its field', async (text, message) => {
  await openMe(await createCompany(), 'Fee rates');

  await fillField('Management fee', text);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the admin changes the time zone', async () => {
  const admin = await createCompany();
  await openMe(admin, 'Company profile');

  await pressText('Beijing (UTC+08:00)');
  await pressRadio(/Ürümqi/);

  expect(await saveCompany(admin)).toMatchObject({ timeZone: 'Asia/Urumqi' });
});

test('the admin sets the logo, terms and warranty', async () => {
  const admin = await createCompany();
  await openMe(admin, 'Documents and warranty');

  await pressButton('Add a logo');
  await pressText('Choose from library');
  await screen.findByRole('button', { name: /Remove/ });
  await fillField('Quotation terms', 'Valid for 30 days.');
  await fillField('General work', '3');

  expect(await saveCompany(admin)).toMatchObject({
    logo: { key: expect.stringMatching(/\.jpg$/) },
    quotationTerms: 'Valid for 30 days.',
    warrantyYears: 3,
  });
});

test('the admin removes the logo', async () => {
  const admin = await createCompany();
  const { membership } = await unwrap(admin.api.GET('/me'));
  const body = {
    updatedAt: membership!.company.updatedAt,
    logo: (await uploadPhoto(admin)).key,
  };
  await unwrap(admin.api.PATCH('/company', { body }));
  await openMe(admin, 'Documents and warranty');

  await pressButton(/Remove/);

  expect(await saveCompany(admin)).toMatchObject({ logo: null });
});

test('deleting an empty company returns to onboarding', async () => {
  await openMe(await createCompany(), 'Company profile');

  await pressButton('Delete company');
  await confirmAction('Delete Test Decor?', 'Delete company');

  expect(await screen.findByText('Welcome to Mortise')).toBeOnTheScreen();
});

test('signing out deletes the tokens', async () => {
  const { services } = await openMe(await createCompany());

  await pressButton('Sign out');
  await confirmAction('Sign out?', 'Sign out');

  await screen.findByLabelText('Phone number');
  expect(await services.tokenStore.readTokens(getServerUrl())).toBeNull();
});

test('signing out warns of a record that has not synced', async () => {
  const admin = await createCompany();
  const manager = await addMember(admin, ['pm']);
  const { project } = await createSite(admin, manager);
  const { services, unmount } = await renderApp({ member: manager });
  await pressTab('Projects');
  await pressText(project.name);
  await pressTab('Progress');
  await pressButton('Post log');
  await fillField('What was done', 'Walls grouted');
  services.network.setOnline(false);
  await pressButton('Save log');
  await screen.findByText('Offline · 1 pending');
  unmount();
  await renderApp({ services });

  await pressTab('Me');
  await pressButton('Sign out');

  expect(await screen.findByText(/1 record hasn’t synced/)).toBeOnTheScreen();
});
