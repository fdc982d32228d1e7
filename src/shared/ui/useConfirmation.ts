import { createContext } from 'react';
import { useUiContext } from './overlay/OverlayContext';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmationRequest) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks in a sheet and resolves with whether the user confirmed. */
export function useConfirmation(): Confirm {
  return useUiContext(ConfirmContext);
}
