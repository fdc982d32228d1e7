import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  applyPreferences,
  loadPreferences,
  PreferencesContext,
  savePreferences,
  type Preferences,
} from '../../shared/infrastructure/preferences/preferences';
import { useDeviceServices } from '../../shared/ports/DeviceServices';

/** Renders nothing until the language and theme are applied, so that neither flashes. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const services = useDeviceServices();
  const [preferences, setPreferences] = useState<Preferences>();

  useEffect(() => {
    void loadPreferences(services).then(async storedPreferences => {
      await applyPreferences(services, storedPreferences);
      setPreferences(storedPreferences);
    });
  }, [services]);

  const state = useMemo(
    () =>
      preferences && {
        preferences,
        async updatePreferences(changes: Partial<Preferences>) {
          const nextPreferences = { ...preferences, ...changes };
          setPreferences(nextPreferences);
          await applyPreferences(services, nextPreferences);
          await savePreferences(services, nextPreferences);
        },
      },
    [preferences, services],
  );

  return (
    state && <PreferencesContext value={state}>{children}</PreferencesContext>
  );
}
