import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { getSyncQueue } from '../../sync/queue/SyncQueue';
import { SessionStore } from '../SessionStore';
import { ME_QUERY } from '../useSession';

const ACCOUNT = { serverUrl: 'https://a.test', companyId: 'c1', userId: 'u1' };
type Account = typeof ACCOUNT;

const OTHER_ACCOUNTS: [string, Account][] = [
  ['another user', { ...ACCOUNT, userId: 'u2' }],
  [
    'the same ids on another server',
    { ...ACCOUNT, serverUrl: 'https://b.test' },
  ],
];

function createTokens({ serverUrl, userId }: Account) {
  const payload = Buffer.from(JSON.stringify({ sub: userId, iss: serverUrl }));
  return {
    accessToken: `header.${payload.toString('base64url')}.signature`,
    refreshToken: `refresh ${serverUrl} ${userId}`,
  };
}

/** Returns a phone on which ACCOUNT is signed in and has a cached record. */
async function createUsedPhone() {
  const services = createFakeServices();
  const requests: Request[] = [];
  services.fetch = async request => {
    requests.push(request);
    return Response.json({ membership: null });
  };
  const store = new SessionStore(services);

  async function signIn(account: Account) {
    await store.signIn(account.serverUrl, createTokens(account));
    return getSession(store);
  }

  const session = await signIn(ACCOUNT);
  await session.queryClient.fetchQuery(ME_QUERY);
  return { services, requests, store, session, signIn };
}

function getSession(store: SessionStore) {
  const state = store.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected a session, got status=${state.status}.`);
  }
  return state.session;
}

test('a restart restores the account’s cached records', async () => {
  const { services } = await createUsedPhone();
  const store = new SessionStore(services);

  await store.restoreSession();

  expect(getSession(store).queryClient.getQueryData(ME_QUERY.queryKey)).toEqual(
    { membership: null },
  );
});

test('sign-out deletes the tokens', async () => {
  const { services, session } = await createUsedPhone();

  await session.signOut();

  expect(await services.tokenStore.readTokens(ACCOUNT.serverUrl)).toBeNull();
});

test('sign-out deletes the cached records', async () => {
  const { services, session } = await createUsedPhone();

  await session.signOut();

  expect(await services.keyValueStore.getAllKeys()).toEqual(['server-url']);
});

test('sign-out ends the session even if the keychain fails', async () => {
  const { services, store, session } = await createUsedPhone();
  services.tokenStore.deleteTokens = () =>
    Promise.reject(new Error('The keychain is locked.'));

  await expect(session.signOut()).rejects.toThrow('keychain');

  expect(store.getState().status).toBe('signedOut');
});

describe.each(OTHER_ACCOUNTS)('%s', (_, otherAccount) => {
  test('sends only its own token, to its own server', async () => {
    const { requests, session, signIn } = await createUsedPhone();
    await session.signOut();
    const { connection } = await signIn(otherAccount);
    requests.length = 0;

    await connection.api.GET('/me');

    expect(
      requests.map(({ url, headers }) => [url, headers.get('Authorization')]),
    ).toEqual([
      [
        `${otherAccount.serverUrl}/me`,
        `Bearer ${createTokens(otherAccount).accessToken}`,
      ],
    ]);
  });

  test('gets no cached record, even if sign-out did not finish', async () => {
    const { signIn } = await createUsedPhone();

    const { queryClient } = await signIn(otherAccount);

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('gets no draft', async () => {
    const services = createFakeServices();
    await getSyncQueue(services, ACCOUNT).store.saveDraft('note', {
      text: 'a',
    });
    const { store } = getSyncQueue(services, otherAccount);

    await store.ensureLoaded();

    expect(store.getDraft('note')).toBeUndefined();
  });
});
