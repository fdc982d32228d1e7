import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { i18n } from '../../src/shared/infrastructure/i18n/i18n';
import type { TokenStore } from '../../src/shared/ports/storage';
import { ColorSchemeClass } from './ColorSchemeClass';
import { serverUrl, signInWithPhone } from './devServer';
import './preview.css';
import { createBrowserServices } from './stand-ins/createBrowserServices';

/** Signs in with the phone in `signInAs`, then removes that parameter so that a reload keeps the session. */
async function signInFromQuery(tokenStore: TokenStore): Promise<void> {
  const url = new URL(window.location.href);
  const phone = url.searchParams.get('signInAs');
  if (phone) {
    await tokenStore.writeTokens(serverUrl, await signInWithPhone(phone));
    url.searchParams.delete('signInAs');
    window.history.replaceState(null, '', url);
  }
}

async function renderApp(container: HTMLElement): Promise<void> {
  const services = await createBrowserServices();
  await signInFromQuery(services.tokenStore);
  createRoot(container).render(
    <>
      <ColorSchemeClass />
      <App services={services} />
    </>,
  );
}

// The screenshot script switches the language of an open screen through this.
Object.assign(window, { i18n });

const rootElement = document.getElementById('root')!;
renderApp(rootElement).catch(error => {
  rootElement.textContent = String(error);
  throw error;
});
