import type { Tokens } from '../../src/shared/ports/storage';

export interface TestLogin {
  displayName: string;
  phone: string;
  roles: string[];
}

interface SignInCode {
  phone: string;
  code: string;
}

export const serverUrl: string =
  new URLSearchParams(window.location.search).get('serverUrl') ??
  import.meta.env.VITE_SERVER_URL ??
  'http://127.0.0.1:8710';

async function readJson<Body>(response: Response): Promise<Body> {
  if (!response.ok) {
    throw new Error(
      `${response.url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

function postJson(path: string, body: object): Promise<Response> {
  return fetch(serverUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export async function fetchTestLogins(): Promise<TestLogin[]> {
  return readJson(await fetch(`${serverUrl}/dev/logins`));
}

/** Returns null when the server has sent no code. */
export async function fetchLatestCode(): Promise<SignInCode | null> {
  const response = await fetch(`${serverUrl}/dev/sign-in-code`);
  return response.status === 404 ? null : readJson(response);
}

/** Signs in through the ordinary API, with the code that the dev server recorded. */
export async function signInWithPhone(phone: string): Promise<Tokens> {
  // A 429 here means that a code is outstanding, and that code is read next.
  await postJson('/auth/request-code', { phone });
  const query = new URLSearchParams({ phone });
  const { code } = await readJson<SignInCode>(
    await fetch(`${serverUrl}/dev/sign-in-code?${query}`),
  );
  const { accessToken, refreshToken } = await readJson<Tokens>(
    await postJson('/auth/verify', { phone, code }),
  );
  return { accessToken, refreshToken };
}
