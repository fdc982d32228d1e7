import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IsInButtonRowContext } from '../ButtonRow';
import { OverlayContext, useUiContext } from './OverlayContext';
import { OverlayOutlet } from './OverlayOutlet';
import { useIsScreenFocused } from './useIsScreenFocused';

const OverlayPathContext = createContext<string[]>([]);

interface Props {
  isOpen: boolean;
  /** Called by Android's back button. */
  onClose: () => void;
  label: string;
  /** Marks the confirmation, which is rendered inside the topmost other overlay. */
  isAlert?: boolean;
  children: ReactNode;
}

/** A full-screen native modal. Its children keep their React context. */
export function Overlay({
  isOpen,
  onClose,
  label,
  isAlert = false,
  children,
}: Props) {
  const id = useId();
  const parentPath = useContext(OverlayPathContext);
  const path = useMemo(() => [...parentPath, id], [parentPath, id]);
  const { requestOverlay, presentedIds } = useUiContext(OverlayContext);
  // A notification can open another screen, which a presented modal would cover.
  const isRequested = useIsScreenFocused() && isOpen;

  useLayoutEffect(
    () => (isRequested ? requestOverlay({ path, isAlert }) : undefined),
    [isRequested, requestOverlay, path, isAlert],
  );

  if (!presentedIds.includes(id)) {
    return null;
  }
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <OverlayPathContext value={path}>
          {/* The modal is outside the tab bar and the button row that may enclose its owner. */}
          <BottomTabBarHeightContext value={undefined}>
            <IsInButtonRowContext value={false}>
              {children}
              <OverlayOutlet overlayId={id} />
            </IsInButtonRowContext>
          </BottomTabBarHeightContext>
        </OverlayPathContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
