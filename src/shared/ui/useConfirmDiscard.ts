import { useUiText } from './locales';
import { useConfirmation } from './useConfirmation';

/** Returns a function that resolves with whether unsaved input may be dropped. It asks only if `isDirty`. */
export function useConfirmDiscard(isDirty: boolean): () => Promise<boolean> {
  const t = useUiText();
  const confirm = useConfirmation();
  return async () =>
    !isDirty ||
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
