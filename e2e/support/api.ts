import { randomInt, randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';
import { createPngBytes } from '../../dev/fakes/createPngBytes';
import { uploadBytes } from '../../dev/fakes/uploadBytes';
import type {
  components,
  paths,
} from '../../src/shared/infrastructure/api/schema.generated';
import { getServerUrl } from './startServer';

type Schemas = components['schemas'];
export type Role = Schemas['Invite']['roles'][number];

/** A signed-in phone number, which may not belong to a company. */
export interface Account {
  api: Client<paths>;
  tokens: Schemas['Tokens'];
  phone: string;
}

export interface Member extends Account {
  user: Schemas['User'];
}

/** Returns the body of a 2xx response, and throws on any other. */
export async function unwrap<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(
      `${response.url} returned ${response.status}: ${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}

/** Returns a number that starts with 17, which no demo login does. */
export function createRandomPhone(): string {
  return String(randomInt(17_000_000_000, 18_000_000_000));
}

/** Returns the code that the server last sent to `phone`. */
export async function fetchSignInCode(phone: string): Promise<string> {
  const url = `${getServerUrl()}/dev/sign-in-code?phone=${phone}`;
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`${url} returned ${response.status}.`);
  }
  return ((await response.json()) as { code: string }).code;
}

export async function signIn(phone = createRandomPhone()): Promise<Account> {
  const api = createClient<paths>({ baseUrl: getServerUrl() });
  await unwrap(api.POST('/auth/request-code', { body: { phone } }));
  const code = await fetchSignInCode(phone);
  const tokens = await unwrap(
    api.POST('/auth/verify', { body: { phone, code } }),
  );
  api.use({
    onRequest({ request }) {
      request.headers.set('Authorization', `Bearer ${tokens.accessToken}`);
    },
  });
  return { api, tokens, phone };
}

/** Creates a company and returns its founder, an admin with the further `roles`. */
export async function createCompany(
  fields: Partial<Schemas['CompanyCreation']> = {},
): Promise<Member> {
  const account = await signIn();
  const { user } = await unwrap(
    account.api.POST('/companies', {
      body: { name: 'Test Decor', displayName: 'Test Admin', ...fields },
    }),
  );
  return { ...account, user };
}

export async function addMember(
  admin: Member,
  roles: Role[],
  displayName = `Test ${roles.join(' ')}`,
): Promise<Member> {
  const [account, { code }] = await Promise.all([
    signIn(),
    unwrap(admin.api.POST('/invites', { body: { id: randomUUID(), roles } })),
  ]);
  const { user } = await unwrap(
    account.api.POST('/invites/redeem', { body: { code, displayName } }),
  );
  return { ...account, user };
}

/** Uploads a PNG of a random colour. */
export async function uploadPhoto(member: Member): Promise<{ key: string }> {
  const { status, body } = await uploadBytes(
    createPngBytes(randomInt(0xffffff)),
    {
      url: `${getServerUrl()}/media`,
      headers: { Authorization: `Bearer ${member.tokens.accessToken}` },
      fields: {},
      fileName: 'photo.png',
      mimeType: 'image/png',
      timeoutMs: 30_000,
    },
    request => fetch(request),
  );
  if (status >= 300) {
    throw new Error(`POST /media returned ${status}: ${body}`);
  }
  return JSON.parse(body);
}
