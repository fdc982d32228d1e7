import { Share } from 'react-native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import {
  useMembership,
  useSession,
} from '../../../shared/infrastructure/session/useSession';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import type { Invite } from '../domain/staff';
import { useSettingsText } from '../locales';

export function useInviteActions(
  { id, code, expiresAt }: Invite,
  onRevoked: () => void,
) {
  const t = useSettingsText();
  const write = useApiWrite();
  const confirm = useConfirmation();
  const showError = useErrorToast();
  const { serverUrl } = useSession();
  const { company } = useMembership();
  const { formatDate, formatTime } = useCompanyDates();
  const expiryText = `${formatDate(expiresAt)} ${formatTime(expiresAt)}`;

  function shareInvite() {
    const message = t('invites.shareMessage', {
      company: company.name,
      code,
      date: expiryText,
      serverUrl,
    });
    return Share.share({ message }).catch(showError);
  }

  async function revokeInvite() {
    const isConfirmed = await confirm({
      title: t('invites.revokeTitle', { code }),
      message: t('invites.revokeMessage'),
      confirmLabel: t('invites.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const params = { path: { invite_id: id } };
      await write(['invite'], api =>
        api.DELETE('/invites/{invite_id}', { params }),
      ).then(onRevoked, showError);
    }
  }

  return { expiryText, shareInvite, revokeInvite };
}
