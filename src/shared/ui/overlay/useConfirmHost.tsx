import { useCallback, useMemo, useRef, useState } from 'react';
import { Button } from '../Button';
import { useUiText } from '../locales';
import { Text } from '../Text';
import type { ConfirmationRequest } from '../useConfirmation';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { DISMISSAL_DURATION_MS } from './useOverlayStack';

/** Returns the value of ConfirmContext, and the sheet element of the unanswered confirmation. */
export function useConfirmHost() {
  const t = useUiText();
  const [options, setOptions] = useState<ConfirmationRequest | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback((nextOptions: ConfirmationRequest) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise<boolean>(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  const resolveConfirmation = useCallback((isConfirmed: boolean) => {
    const resolve = resolveRef.current;
    resolveRef.current = null;
    setOptions(null);
    // The caller may next unmount the enclosing sheet or open a native dialog.
    setTimeout(() => resolve?.(isConfirmed), DISMISSAL_DURATION_MS);
  }, []);
  const cancel = useCallback(
    () => resolveConfirmation(false),
    [resolveConfirmation],
  );

  const alert = options && (
    <Overlay isOpen isAlert label={options.title} onClose={cancel}>
      <SheetPanel
        title={options.title}
        onClose={cancel}
        footer={
          <>
            <Button
              variant="secondary"
              label={options.cancelLabel ?? t('cancel')}
              onPress={cancel}
            />
            <Button
              variant={options.isDestructive ? 'destructive' : 'primary'}
              label={options.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </>
        }
      >
        {options.message ? (
          <Text color="muted-foreground">{options.message}</Text>
        ) : null}
      </SheetPanel>
    </Overlay>
  );

  const confirmer = useMemo(() => ({ confirm, cancel }), [confirm, cancel]);
  return { confirmer, alert };
}
