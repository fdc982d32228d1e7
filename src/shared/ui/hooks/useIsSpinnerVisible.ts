import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 400;

/** Returns true once `isLoading` has lasted 400 ms, so that fast responses show no spinner. */
export function useIsSpinnerVisible(isLoading: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isLoading]);

  return isLoading && hasDelayElapsed;
}
