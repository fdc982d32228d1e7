/** Each name is also the id of its switch in index.html. */
export const PHONE_SETTINGS = ['airplane-mode', 'camera-denied'] as const;

type PhoneSetting = (typeof PHONE_SETTINGS)[number];

export function isSettingEnabled(setting: PhoneSetting): boolean {
  return localStorage.getItem(`preview:${setting}`) === 'true';
}

/** The app's document learns of the change through the `storage` event. */
export function writeSetting(setting: PhoneSetting, isEnabled: boolean): void {
  localStorage.setItem(`preview:${setting}`, String(isEnabled));
}
