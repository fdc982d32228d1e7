import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { usePendingCount } from '../../../shared/infrastructure/sync/usePendingCount';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { useSettingsText } from '../locales';

/** Returns a function that asks first, and warns of records that have not synced. */
export function useSignOut(): () => Promise<void> {
  const t = useSettingsText();
  const confirm = useConfirmation();
  const showError = useErrorToast();
  const session = useSession();
  const pendingCount = usePendingCount();

  return async function signOut() {
    const isConfirmed = await confirm({
      title: t('me.signOutTitle'),
      message:
        pendingCount > 0
          ? t('me.signOutPending', { count: pendingCount })
          : t('me.signOutMessage'),
      confirmLabel: t('me.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.signOut().catch(showError);
    }
  };
}
