import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Calls `callback` now, on reconnection and on each return to the foreground. */
export function useOnAppActive(callback: () => unknown): void {
  useEffect(() => {
    const handleChange = (isActive: boolean) => isActive && callback();
    const subscriptions = [
      onlineManager.subscribe(handleChange),
      focusManager.subscribe(handleChange),
    ];
    callback();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [callback]);
}
