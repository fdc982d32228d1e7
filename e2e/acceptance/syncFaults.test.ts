import { createHash } from 'node:crypto';
import type { QueuedKind } from '../../src/shared/infrastructure/sync/queue/records';
import { findPhotos } from '../../src/shared/media/photo';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import { getServerUrl } from '../support/startServer';
import { createSite, type Site } from '../support/sync/createSite';
import { FaultyPhone } from '../support/sync/FaultyPhone';
import { fetchScope } from '../support/sync/queuedWrites';
import { Workload } from '../support/sync/Workload';

const SEED = process.env.SYNC_FAULT_SEED ?? '1';
const WRITE_COUNT = 500;
const WRITES_PER_OFFLINE_PERIOD = 10;
const MAX_FINAL_DRAIN_COUNT = 5_000;
const TIMEOUT_MS = 600_000;

let admin: Member;
let manager: Member;
let site: Site;
let phone: FaultyPhone;
let workload: Workload;

/** Returns a generator of numbers in [0, 1) that `seed` determines. */
function createRandomGenerator(seed: string): () => number {
  let index = 0;
  return () =>
    createHash('sha256').update(`${seed}/${index++}`).digest().readUInt32BE() /
    2 ** 32;
}

async function fetchAllItems(member: Member, pathAndQuery: string) {
  const items: Record<string, unknown>[] = [];
  let cursor = '';
  do {
    const response = await fetch(
      `${getServerUrl()}${pathAndQuery}limit=100${cursor}`,
      {
        headers: { Authorization: `Bearer ${member.tokens.accessToken}` },
      },
    );
    const page = (await response.json()) as {
      items: typeof items;
      nextCursor: string | null;
    };
    items.push(...page.items);
    cursor = page.nextCursor
      ? `&cursor=${encodeURIComponent(page.nextCursor)}`
      : '';
  } while (cursor);
  return items;
}

/** Returns the text and photo keys of each record, by the id in its field `idName`. */
function summarizeRecords(records: object[], idName = 'id') {
  return records
    .map(record => ({
      id: (record as Record<string, string>)[idName],
      text: /write-\d+/.exec(JSON.stringify(record))?.[0],
      photoKeys: findPhotos(record).map(photo => photo.key),
    }))
    .sort((left, right) => left.id.localeCompare(right.id));
}

function getExpectedRecords(kind: QueuedKind) {
  return summarizeRecords(workload.listRecords(kind));
}

async function drainOnce() {
  phone.isOnline = true;
  if (!(await phone.drainQueue())) {
    await phone.launchApp();
  }
  phone.isOnline = false;
}

beforeAll(async () => {
  admin = await createCompany();
  const worker = await addMember(admin, ['admin']);
  manager = await addMember(admin, ['pm']);
  site = await createSite(admin, manager);
  const { items: templates } = await unwrap(
    admin.api.GET('/checklist-templates'),
  );
  const scope = await fetchScope(worker);
  phone = new FaultyPhone(scope, createRandomGenerator(`faults-${SEED}`));
  workload = new Workload(
    phone,
    site,
    templates[0],
    createRandomGenerator(`writes-${SEED}`),
  );
  await phone.services.tokenStore.writeTokens(getServerUrl(), worker.tokens);
  await phone.launchApp();

  for (let index = 1; index <= WRITE_COUNT; index++) {
    await workload.makeWrite(`write-${index}`);
    if (index % WRITES_PER_OFFLINE_PERIOD === 0) {
      // Each drain ends at its first fault, so later edits meet half-sent entries.
      for (let count = 0; count < 4; count++) {
        await drainOnce();
      }
    }
  }
  const hasPendingEntry = () =>
    phone.queue.store.getSnapshot().entries.some(entry => !entry.failure);
  for (
    let count = 0;
    hasPendingEntry() && count < MAX_FINAL_DRAIN_COUNT;
    count++
  ) {
    await drainOnce();
  }
  await phone.launchApp();
}, TIMEOUT_MS);

describe(`${WRITE_COUNT} offline writes with faults, SYNC_FAULT_SEED=${SEED}`, () => {
  test('meet each of the eight kinds of fault', () => {
    expect(Object.keys(phone.faultCounts)).toHaveLength(8);
  });

  test('leave no entry and no conflict copy', () => {
    const { entries, conflictCopies, unreadableIds } =
      phone.queue.store.getSnapshot();

    expect([...entries, ...conflictCopies, ...unreadableIds]).toEqual([]);
  });

  test('leave no photo file on the phone', async () => {
    expect(await phone.services.fileStore.listFileNames()).toEqual([]);
  });

  test('create each follow-up once', async () => {
    const followUps = await fetchAllItems(
      admin,
      `/follow-ups?customerId=${site.customer.id}&`,
    );

    expect(summarizeRecords(followUps)).toEqual(getExpectedRecords('followUp'));
  });

  test('create each site log once, with its photos', async () => {
    const siteLogs = await fetchAllItems(
      admin,
      `/site-logs?stageId=${site.stageId}&`,
    );

    expect(summarizeRecords(siteLogs)).toEqual(getExpectedRecords('siteLog'));
  });

  test('create each measurement once, with its last edit', async () => {
    const measurements = await fetchAllItems(
      admin,
      `/measurements?customerId=${site.customer.id}&`,
    );

    expect(
      summarizeRecords(
        measurements.filter(({ id }) => id !== site.measurement.id),
      ),
    ).toEqual(getExpectedRecords('measurement'));
  });

  test('create one defect for each inspection, with its photo', async () => {
    const defects = await fetchAllItems(
      admin,
      `/defects?projectId=${site.project.id}&`,
    );

    expect(summarizeRecords(defects, 'inspectionId')).toEqual(
      getExpectedRecords('inspection'),
    );
  });

  test('notify the project manager once for each defect', async () => {
    const notifications = await fetchAllItems(manager, '/notifications?');

    expect(
      notifications.filter(({ kind }) => kind === 'defect_opened'),
    ).toHaveLength(workload.listRecords('inspection').length);
  });

  test('store each photo under one key', () => {
    const expectedKeys = findPhotos(workload.listRecords()).map(
      photo => photo.key,
    );

    expect([...phone.uploadedKeys].sort()).toEqual(expectedKeys.sort());
  });
});
