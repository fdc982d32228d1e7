import { createContext, useContext, type Context, type ReactNode } from 'react';
import type { useOverlayStack } from './useOverlayStack';

interface OverlayState extends ReturnType<typeof useOverlayStack> {
  alert: ReactNode;
  toast: ReactNode;
}

export const OverlayContext = createContext<OverlayState | null>(null);

export function useUiContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(
      'Sheets, useConfirmation and useToast require a UiProvider ancestor.',
    );
  }
  return value;
}
