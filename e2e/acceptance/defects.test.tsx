import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { unwrap, uploadPhoto } from '../support/api';
import {
  createDefect,
  createSite,
  ITEM_TEXTS,
  listDefects,
  type Site,
} from '../support/inspections';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { restartApp, takePhoto } from '../support/siteActions';

const [FAILED_ITEM] = ITEM_TEXTS;

async function openDefect() {
  await pressTab('Inspections');
  await pressTab('Defects');
  await pressText(FAILED_ITEM);
  await screen.findByText('History');
}

async function createFixedDefect(site: Site) {
  const params = { path: { defect_id: await createDefect(site) } };
  const body = { fixPhoto: (await uploadPhoto(site.manager)).key };
  await unwrap(
    site.manager.api.POST('/defects/{defect_id}/fix', { params, body }),
  );
}

test('a fix with a photo waits for an inspector', async () => {
  const site = await createSite();
  await createDefect(site);
  await renderApp({ member: site.manager });
  await openDefect();

  await takePhoto('Add fix photo');
  await pressButton('Mark fixed');

  expect(
    await screen.findByText('Waiting for an inspector to verify the fix.'),
  ).toBeOnTheScreen();
});

test('an inspector verifies a fix', async () => {
  const site = await createSite();
  await createFixedDefect(site);
  await renderApp({ member: site.inspector });
  await openDefect();

  await pressButton('Verify fix');

  expect(await screen.findByText('Fix verified')).toBeOnTheScreen();
});

test('a defect leads to the report of its inspection', async () => {
  const site = await createSite();
  await createFixedDefect(site);
  await renderApp({ member: site.inspector });
  await openDefect();

  await pressButton('View inspection');
  await pressButton('Inspection report');

  expect(await screen.findByTestId('pdf-page')).toBeOnTheScreen();
});

test('an unsent fix keeps its photo across a restart', async () => {
  const site = await createSite();
  await createDefect(site);
  const app = await renderApp({ member: site.manager });
  await openDefect();
  app.services.network.setOnline(false);
  await takePhoto('Add fix photo');
  await pressButton('Mark fixed');
  await screen.findByText(/^Can’t reach the server/);

  const { services } = await restartApp(app);
  await openDefect();
  services.network.setOnline(true);
  await pressButton('Mark fixed');

  await screen.findByText('Marked fixed');
  expect((await listDefects(site))[0].fixPhoto).not.toBeNull();
});

test('a fix is reopened only with a comment', async () => {
  const site = await createSite();
  await createFixedDefect(site);
  await renderApp({ member: site.inspector });
  await openDefect();

  await pressButton('Reopen');
  await pressButton('Reopen defect');
  await screen.findByText('This is required');
  await fillField('What still needs fixing', 'Still hollow');
  await pressButton('Reopen defect');

  expect(await screen.findByText('Reopened')).toBeOnTheScreen();
});

test('a defect is flagged from the day after its due date', async () => {
  const site = await createSite();
  for (const dayCount of [3, 4]) {
    await createDefect(site, subDays(new Date(), dayCount).toISOString());
  }
  await renderApp({ member: site.manager });

  await pressTab('Inspections');
  await pressTab('Defects');

  expect(await screen.findAllByText(FAILED_ITEM)).toHaveLength(2);
  expect(screen.getAllByText(/overdue$/)).toHaveLength(1);
});
