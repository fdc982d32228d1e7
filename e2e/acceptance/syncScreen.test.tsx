import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { NewWrite } from '../../src/shared/infrastructure/sync/queue/records';
import { getSyncQueue } from '../../src/shared/infrastructure/sync/queue/SyncQueue';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import { fillField, pressButton, pressText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createCustomer,
  createSite,
  type Site,
} from '../support/sync/createSite';
import {
  createConflictingEdit,
  createWrite,
  fetchScope,
} from '../support/sync/queuedWrites';

let admin: Member;
let site: Site;

async function openSyncScreenWith(write: NewWrite, bannerText: string) {
  const { services } = await renderApp({ member: admin });
  await getSyncQueue(services, await fetchScope(admin)).enqueueWrite(write);
  await pressText(bannerText);
}

async function listFollowUpTexts(customerId: string) {
  const { items } = await unwrap(
    admin.api.GET('/follow-ups', { params: { query: { customerId } } }),
  );
  return items.map(followUp => followUp.text);
}

async function fetchRoomLength() {
  const path = { measurement_id: site.measurement.id };
  const { rooms } = await unwrap(
    admin.api.GET('/measurements/{measurement_id}', { params: { path } }),
  );
  return Number(rooms[0].lengthM);
}

beforeEach(async () => {
  admin = await createCompany();
  site = await createSite(admin, await addMember(admin, ['pm']));
});

describe('a follow-up whose customer was deleted', () => {
  beforeEach(() =>
    openSyncScreenWith(
      createWrite('followUp', { customerId: randomUUID(), text: 'Called' }),
      '1 not synced',
    ),
  );

  test('shows its reason', async () => {
    expect(
      await screen.findByText(/customer or record .* was deleted/),
    ).toBeOnTheScreen();
  });

  test('offers neither a retry nor an edit', async () => {
    await screen.findByRole('button', { name: 'Discard' });

    expect(screen.queryByRole('button', { name: /^(Retry|Edit)$/ })).toBeNull();
  });

  test('can move to another customer', async () => {
    const { id } = await createCustomer(admin, 'Liu Fang');
    await pressButton('Move to another customer');
    await pressText('Liu Fang');
    await screen.findByText('Everything is synced');

    expect(await listFollowUpTexts(id)).toEqual(['Called']);
  });

  test('can be discarded after a confirmation', async () => {
    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

test('a site log whose stage was deleted can move to another stage', async () => {
  await openSyncScreenWith(
    createWrite('siteLog', { stageId: randomUUID(), text: 'Grouted' }),
    '1 not synced',
  );
  await pressButton('Move to another stage');
  await pressButton(/Riverside 12-1803/);
  await pressText('Tiling');
  await screen.findByText('Everything is synced');

  const query = { stageId: site.stageId };
  const { items } = await unwrap(
    admin.api.GET('/site-logs', { params: { query } }),
  );
  expect(items).toMatchObject([{ text: 'Grouted' }]);
});

test('a refused follow-up can be corrected in its form', async () => {
  const customerId = site.customer.id;
  const write = createWrite('followUp', { customerId, text: 'x'.repeat(5001) });
  const params = { customerId, followUpId: write.recordId };
  await openSyncScreenWith(
    { ...write, editRoute: { name: 'FollowUpForm', params } },
    '1 not synced',
  );

  await pressButton('Edit');
  await fillField('What did you discuss?', 'Called');
  await pressButton('Save follow-up');
  await screen.findByText('Everything is synced');

  expect(await listFollowUpTexts(customerId)).toEqual(['Called']);
});

describe('an edit of a measurement that a colleague changed', () => {
  beforeEach(async () => {
    await openSyncScreenWith(
      await createConflictingEdit(admin, site),
      '1 conflict copy',
    );
    await pressButton('Compare');
  });

  test('shows both versions', async () => {
    expect(await screen.findByText(/^4.20 × 3.50/)).toBeOnTheScreen();
    expect(screen.getByText(/^4.15 × 3.50/)).toBeOnTheScreen();
  });

  test("leaves the colleague's version when it is discarded", async () => {
    await pressButton('Discard mine');
    await pressButton('Discard for good');
    await screen.findByText('Everything is synced');

    expect(await fetchRoomLength()).toBe(4.15);
  });

  test('can be applied again', async () => {
    await pressButton('Apply mine');
    await pressButton('Replace with mine');

    await waitFor(async () => expect(await fetchRoomLength()).toBe(4.2));
  });
});
