import { useCallback } from 'react';
import { useToast } from '../ui/useToast';
import { getErrorMessage } from './errorMessages';

/** Returns a function that reports a failed action: `write(...).catch(showError)`. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    error =>
      showToast({ message: getErrorMessage(error), tone: 'destructive' }),
    [showToast],
  );
}
