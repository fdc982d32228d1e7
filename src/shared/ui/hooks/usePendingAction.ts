import { useRef, useState } from 'react';

/**
 * Wraps `action` so that calls are ignored while a promise that it returned is pending.
 * A rejection only ends the pending state: `action` reports its own failure.
 */
export function usePendingAction(action: (() => unknown) | undefined) {
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the state update renders.
  const isPendingRef = useRef(false);

  function setPending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction() {
    if (isPendingRef.current) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      setPending(true);
      void Promise.allSettled([result]).then(() => setPending(false));
    }
  }

  return { isPending, runAction };
}
