import { createContext } from 'react';
import { useUiContext } from './overlay/OverlayContext';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks in a sheet and resolves with whether the user confirmed. */
export function useConfirm(): Confirm {
  return useUiContext(ConfirmContext);
}
