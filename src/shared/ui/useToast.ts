import { createContext } from 'react';
import { useUiContext } from './overlay/OverlayContext';
import type { Tone } from './theme/tones';

export interface ToastOptions {
  message: string;
  /** `success` by default. */
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
  return useUiContext(ToastContext);
}
