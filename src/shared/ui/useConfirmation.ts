import { createContext, useEffect } from 'react';
import { useUiContext } from './overlay/OverlayContext';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmationRequest) => Promise<boolean>;

interface Confirmer {
  confirm: Confirm;
  cancel: () => void;
}

export const ConfirmContext = createContext<Confirmer | null>(null);

/** Returns a function that asks in a sheet and resolves with whether the user confirmed. */
export function useConfirmation(): Confirm {
  return useUiContext(ConfirmContext).confirm;
}

/** Cancels an unanswered confirmation when the caller unmounts, because its sheet is rendered at the root. */
export function useCancelConfirmationOnUnmount(): void {
  const { cancel } = useUiContext(ConfirmContext);
  useEffect(() => cancel, [cancel]);
}
