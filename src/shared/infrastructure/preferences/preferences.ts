import { colorScheme } from 'nativewind';
import { createContext, useContext } from 'react';
import { z } from 'zod';
import type { DeviceServices } from '../../ports/DeviceServices';
import { i18n, type Language } from '../i18n/i18n';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'zh']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
});

/** This phone's overrides of the system language and colour scheme. */
export type Preferences = z.infer<typeof preferencesSchema>;

/** Returns the defaults if the stored value is unreadable, so that the app still starts. */
export async function loadPreferences(
  services: DeviceServices,
): Promise<Preferences> {
  try {
    const value = await services.keyValueStore.getItem(PREFERENCES_KEY);
    return preferencesSchema.parse(JSON.parse(value ?? '{}'));
  } catch {
    return preferencesSchema.parse({});
  }
}

export function savePreferences(
  services: DeviceServices,
  preferences: Preferences,
): Promise<void> {
  return services.keyValueStore.setItem(
    PREFERENCES_KEY,
    JSON.stringify(preferences),
  );
}

export async function applyPreferences(
  services: DeviceServices,
  { language, theme }: Preferences,
): Promise<void> {
  colorScheme.set(theme);
  await i18n.changeLanguage(
    language === 'system' ? getSystemLanguage(services) : language,
  );
}

function getSystemLanguage(services: DeviceServices): Language {
  return (
    services.localeProvider
      .getLanguageCodes()
      .find(code => code === 'en' || code === 'zh') ?? 'en'
  );
}

interface PreferencesState {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export const PreferencesContext = createContext<PreferencesState | null>(null);

export function usePreferences(): PreferencesState {
  const state = useContext(PreferencesContext);
  if (!state) {
    throw new Error('usePreferences requires a PreferencesContext provider.');
  }
  return state;
}
