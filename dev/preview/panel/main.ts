import { serverUrl } from '../devServer';
import { postFrameMessage } from '../frameMessages';
import {
  isSettingEnabled,
  PHONE_SETTINGS,
  writeSetting,
} from '../phoneSettings';
import { getElement } from './elements';
import { showNotificationList } from './notifications';
import { showSignInTools } from './signIn';

const appWindow = getElement<HTMLIFrameElement>('phone').contentWindow!;

function loadApp(parameters: Record<string, string> = {}): void {
  const query = new URLSearchParams({ serverUrl, ...parameters });
  appWindow.location.replace(`app.html?${query}`);
}

for (const setting of PHONE_SETTINGS) {
  const checkbox = getElement<HTMLInputElement>(setting);
  checkbox.checked = isSettingEnabled(setting);
  checkbox.addEventListener('change', () =>
    writeSetting(setting, checkbox.checked),
  );
}
getElement('background-task').addEventListener('click', () =>
  postFrameMessage(appWindow, 'runBackgroundTask', null),
);
showSignInTools(phone => loadApp({ signInAs: phone }));
showNotificationList(appWindow);
loadApp();
