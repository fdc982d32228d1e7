import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createPngBytes } from '../../dev/fakes/createPngBytes';
import {
  FORMAT_VERSION,
  type Entry,
  type NewWrite,
} from '../../src/shared/infrastructure/sync/queue/records';
import { getKeyPrefix } from '../../src/shared/infrastructure/sync/queue/storageKeys';
import { addMember, createCompany, type Member } from '../support/api';
import { pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { createSite, type Site } from '../support/sync/createSite';
import {
  createConflictingEdit,
  createWrite,
  fetchScope,
} from '../support/sync/queuedWrites';

const PHOTOS = [0xc9b99a, 0x8fa3ad, 0xa67c52].map(color => ({
  fileName: `photo-${color}.png`,
  mimeType: 'image/png',
  bytes: [...createPngBytes(color)],
}));

function createEntry(write: NewWrite): Entry {
  const id = randomUUID();
  return {
    ...write,
    formatVersion: FORMAT_VERSION,
    id,
    idempotencyKey: id,
    sentWrite: null,
    uploadedKeys: [],
    failure: null,
  };
}

/** Puts `entries` and PHOTOS in the preview's storage, as an earlier run of the app would have. */
async function storeEntries(
  page: Page,
  keyPrefix: string,
  entries: Pick<Entry, 'id'>[],
) {
  await page.evaluate(
    async seed => {
      const cache = await caches.open('documents');
      for (const { fileName, bytes } of seed.photos) {
        await cache.put(`/${fileName}`, new Response(new Uint8Array(bytes)));
      }
      for (const entry of seed.entries) {
        localStorage.setItem(
          `values:${seed.keyPrefix}${entry.id}`,
          JSON.stringify(entry),
        );
      }
    },
    { keyPrefix, entries, photos: PHOTOS },
  );
}

/** A scenario on the Sync screen, after a start with the writes that `createWrites` returns. */
function defineScenario(
  name: string,
  createWrites: (admin: Member, site: Site) => Promise<NewWrite[]> | NewWrite[],
  {
    beforeStart,
    steps,
  }: Partial<Record<'beforeStart' | 'steps', Scenario['steps']>> = {},
): Scenario {
  let admin: Member;
  return {
    name,
    signInAs: async () => (admin = await createCompany()),
    async steps(page) {
      const site = await createSite(admin, await addMember(admin, ['pm']));
      const entries = (await createWrites(admin, site)).map(createEntry);
      await page.getByRole('tab', { name: 'Customers' }).waitFor();
      await storeEntries(
        page,
        getKeyPrefix(await fetchScope(admin), 'entry'),
        entries,
      );
      await beforeStart?.(page);
      await page.reload();
      await page
        .getByRole('button', { name: /pending|not synced|conflict cop/ })
        .click();
      await steps?.(page);
    },
  };
}

function createSiteLog(stageId: string): NewWrite {
  const text = 'Kitchen walls finished and grouted.';
  const photos = PHOTOS.map(({ fileName, mimeType }) => ({
    key: `${randomUUID()}.jpg`,
    fileName,
    mimeType,
  }));
  return createWrite(
    'siteLog',
    { stageId, text, photos },
    { title: 'Riverside 12-1803', subtitle: text },
  );
}

function createFollowUp(
  customerId: string,
  text = 'Wants an open kitchen and to move in before June.',
): NewWrite {
  return createWrite('followUp', { customerId, text }, { subtitle: text });
}

const createPendingWrites = (_admin: Member, site: Site) => [
  createSiteLog(site.stageId),
  createFollowUp(site.customer.id),
];
const createOrphanedWrites = () => [
  createFollowUp(randomUUID()),
  createSiteLog(randomUUID()),
];
const createConflict = async (admin: Member, site: Site) => [
  await createConflictingEdit(admin, site),
];

async function openProjectOffline(page: Page) {
  // The list of all projects is among the last requests of a prefetch.
  await page.waitForResponse(/\/projects\??$/);
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page
    .getByRole('button', { name: /stage \d+ of/ })
    .first()
    .click();
}

export const scenarios: Scenario[] = [
  { name: 'project-offline', signInAs: 'pm', steps: openProjectOffline },
  defineScenario('offline', createPendingWrites, {
    beforeStart: page =>
      page.route(/\/(media|follow-ups)$/, route => route.abort()),
    steps: page => page.context().setOffline(true),
  }),
  defineScenario('uploading', createPendingWrites, {
    beforeStart(page) {
      let uploadCount = 0;
      return page.route(/\/media$/, route =>
        ++uploadCount === 1 ? route.continue() : undefined,
      );
    },
  }),
  defineScenario('server-full', createPendingWrites, {
    beforeStart: page =>
      page.route(/\/media$/, route =>
        route.fulfill({
          status: 507,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { code: 'server_storage_full', message: 'The disk is full.' },
        }),
      ),
  }),
  defineScenario('failed', createOrphanedWrites),
  defineScenario('refused', (_admin, site) => [
    createFollowUp(site.customer.id, 'Wants an open kitchen. '.repeat(250)),
  ]),
  defineScenario('move-customer', createOrphanedWrites, {
    steps: page => pressButtons(page, 'Move to another customer'),
  }),
  defineScenario('move-stage', createOrphanedWrites, {
    async steps(page) {
      await pressButtons(page, 'Move to another stage');
      await page.getByRole('dialog').getByText('Riverside 12-1803').click();
    },
  }),
  defineScenario('conflict', createConflict),
  defineScenario('comparison', createConflict, {
    steps: page => pressButtons(page, 'Compare'),
  }),
  defineScenario('empty', createConflict, {
    steps: page =>
      pressButtons(page, 'Compare', 'Apply mine', 'Replace with mine'),
  }),
];
