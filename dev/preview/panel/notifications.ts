import { addFrameListener, postFrameMessage } from '../frameMessages';
import { createCardButton, getElement } from './elements';

/** Lists what the phone would show outside the app. A click on a notification opens its record. */
export function showNotificationList(appWindow: Window): void {
  const list = getElement('notifications');

  addFrameListener('showNotification', ({ text, ...target }) => {
    const time = new Date().toLocaleTimeString();
    const button = createCardButton(text, time, () => {
      postFrameMessage(appWindow, 'pressNotification', target);
      button.remove();
    });
    list.prepend(button);
  });
  addFrameListener('showSystemAction', textContent =>
    list.prepend(Object.assign(document.createElement('p'), { textContent })),
  );
  addFrameListener('clearNotifications', () => list.replaceChildren());
}
