import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { LiveUpdatesProvider } from '../features/notifications';
import { SyncBanner, SyncProvider } from '../features/sync';
import { useThemeColors } from '../shared/ui/theme/useThemeColors';
import { useBackgroundTask } from './bootstrap/useBackgroundTask';
import { RootNavigator } from './navigation/RootNavigator';

/** The app of a signed-in company member. */
export function MemberApp() {
  const { background, card, border, foreground, primary } = useThemeColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        ...DefaultTheme.colors,
        background,
        card,
        border,
        primary,
        text: foreground,
      },
    }),
    [background, card, border, foreground, primary],
  );
  useBackgroundTask();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SyncProvider>
        <LiveUpdatesProvider>
          <SyncBanner />
          <RootNavigator />
        </LiveUpdatesProvider>
      </SyncProvider>
    </NavigationContainer>
  );
}
