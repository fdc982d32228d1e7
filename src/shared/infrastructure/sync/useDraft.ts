import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useToast } from '../../ui/useToast';
import { useSyncText } from './locales';
import { useSyncQueue } from './SyncContext';

interface DraftControls {
  /** Whether the form opened with a stored draft. */
  isRestored: boolean;
  /** Call it after the write is queued or sent, and when the user discards the form. */
  clearDraft: () => Promise<void>;
}

function useDraftStorage<Value>(draftKey: string) {
  const { store } = useSyncQueue();
  const showToast = useToast();
  const t = useSyncText();
  // Only `saveDraft` writes under `draftKey`.
  const [restoredValue] = useState(
    () => store.getDraft(draftKey) as Value | undefined,
  );
  const saveDraft = useCallback(
    (value: Value) =>
      store
        .saveDraft(draftKey, value)
        .catch(() =>
          showToast({ message: t('storageFull'), tone: 'destructive' }),
        ),
    [store, draftKey, showToast, t],
  );
  const clearDraft = useCallback(
    () => store.deleteDraft(draftKey),
    [store, draftKey],
  );
  return { restoredValue, saveDraft, clearDraft };
}

/** Like `useState`, but each change is stored as JSON. `draftKey` must not change while mounted. */
export function useDraft<Value extends object>(
  draftKey: string,
  createInitialValue: () => Value,
): DraftControls & {
  value: Value;
  setValue: (update: Value | ((value: Value) => Value)) => void;
} {
  const { restoredValue, saveDraft, clearDraft } =
    useDraftStorage<Value>(draftKey);
  const [value, setState] = useState(restoredValue ?? createInitialValue);
  const latestValue = useRef(value);
  const setValue = useCallback(
    (update: Value | ((current: Value) => Value)) => {
      latestValue.current =
        typeof update === 'function' ? update(latestValue.current) : update;
      setState(latestValue.current);
      void saveDraft(latestValue.current);
    },
    [saveDraft],
  );
  return { value, setValue, clearDraft, isRestored: Boolean(restoredValue) };
}

/** Restores the values of `form` when it mounts, and stores them as JSON on each change. */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string,
  {
    reset,
    watch,
    getValues,
  }: Pick<UseFormReturn<Values>, 'reset' | 'watch' | 'getValues'>,
): DraftControls {
  const { restoredValue, saveDraft, clearDraft } =
    useDraftStorage<Values>(draftKey);
  useEffect(() => {
    if (restoredValue) {
      reset(restoredValue, { keepDefaultValues: true });
    }
  }, [restoredValue, reset]);
  useEffect(() => {
    const subscription = watch((_values, { name }) => {
      // A reset has no field name, and must not store a cleared draft again.
      if (name) {
        void saveDraft(getValues());
      }
    });
    return () => subscription.unsubscribe();
  }, [watch, getValues, saveDraft]);
  return { clearDraft, isRestored: Boolean(restoredValue) };
}
