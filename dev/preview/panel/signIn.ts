import {
  fetchLatestCode,
  fetchTestLogins,
  serverUrl,
  type TestLogin,
} from '../devServer';
import { createCardButton, getElement } from './elements';

const POLL_INTERVAL_MS = 1500;

/** Shows the test logins and the latest code. Polls, because the server may start after this page. */
export function showSignInTools(onSelectPhone: (phone: string) => void): void {
  const loginList = getElement('logins');
  const serverStatus = getElement('server-status');

  const createLoginButton = ({ displayName, phone, roles }: TestLogin) =>
    createCardButton(displayName, `${roles.join(', ')}\n${phone}`, () =>
      onSelectPhone(phone),
    );

  async function pollServer(): Promise<void> {
    try {
      if (!loginList.hasChildNodes()) {
        loginList.append(...(await fetchTestLogins()).map(createLoginButton));
      }
      const latest = await fetchLatestCode();
      if (latest) {
        const text = `${latest.code} for ${latest.phone}`;
        updateText(getElement('sign-in-code'), text);
      }
      serverStatus.textContent = '';
    } catch (error) {
      serverStatus.textContent = `No answer from ${serverUrl}. ${error}`;
    }
    setTimeout(pollServer, POLL_INTERVAL_MS);
  }

  void pollServer();
}

/** Leaves unchanged text alone, so that a selection in it survives polling. */
function updateText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) {
    element.textContent = text;
  }
}
