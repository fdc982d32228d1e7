import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ToastOptions } from '../useToast';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** Returns `showToast`, and the element of the current toast. */
export function useToastHost() {
  const [options, setOptions] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!options) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(options.message);
    const isBrief =
      !options.action && (options.tone ?? 'success') === 'success';
    const timer = setTimeout(
      () => setOptions(null),
      isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [options]);

  return {
    showToast: setOptions,
    toast: options && <Toast {...options} onDismiss={() => setOptions(null)} />,
  };
}
