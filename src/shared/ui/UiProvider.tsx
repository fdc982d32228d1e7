import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayContext } from './overlay/OverlayContext';
import { OverlayOutlet } from './overlay/OverlayOutlet';
import { useConfirmHost } from './overlay/useConfirmHost';
import { useOverlayStack } from './overlay/useOverlayStack';
import { useToastHost } from './overlay/useToastHost';
import { ConfirmContext } from './useConfirmation';
import { ToastContext } from './useToast';

/** Mount it once around the app. It provides gestures, safe areas, the keyboard and overlays. */
export function UiProvider({ children }: { children: ReactNode }) {
  const overlayStack = useOverlayStack();
  const { confirmer, alert } = useConfirmHost();
  const { showToast, toast } = useToastHost();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ConfirmContext value={confirmer}>
            <ToastContext value={showToast}>
              <OverlayContext value={{ ...overlayStack, alert, toast }}>
                {children}
                <OverlayOutlet />
              </OverlayContext>
            </ToastContext>
          </ConfirmContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
