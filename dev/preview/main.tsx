import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { i18n } from '../../src/shared/infrastructure/i18n/i18n';
import { ColorSchemeClass } from './ColorSchemeClass';
import { serverUrl, signInWithPhone } from './devServer';
import './preview.css';
import { createBrowserServices } from './stand-ins/createBrowserServices';

/** Removes `signInAs` from the address and returns it, so that a reload keeps the session. */
function takeSignInPhone(): string | null {
  const url = new URL(window.location.href);
  const phone = url.searchParams.get('signInAs');
  url.searchParams.delete('signInAs');
  window.history.replaceState(null, '', url);
  return phone;
}

async function renderApp(container: HTMLElement): Promise<void> {
  const services = await createBrowserServices();
  const phone = takeSignInPhone();
  if (phone) {
    const tokens = await signInWithPhone(phone);
    await services.tokenStore.writeTokens(serverUrl, tokens);
  }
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
