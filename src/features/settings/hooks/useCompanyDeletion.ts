import { useQuery } from '@tanstack/react-query';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { unwrapResult } from '../../../shared/infrastructure/api/ApiError';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import {
  ME_QUERY,
  useMembership,
  useSession,
} from '../../../shared/infrastructure/session/useSession';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { useSettingsText } from '../locales';

const DELETABILITY_QUERY = createQuery('/company/deletability', {});

export function useCompanyDeletion() {
  const t = useSettingsText();
  const confirm = useConfirmation();
  const showError = useErrorToast();
  const { connection, queryClient } = useSession();
  const { name } = useMembership().company;
  const { data } = useQuery({ ...DELETABILITY_QUERY, staleTime: 0 });

  /** The session goes on, so the next company must not find this one's cached records. */
  function returnToOnboarding() {
    queryClient.setQueryData(ME_QUERY.queryKey, { membership: null });
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== ME_QUERY.queryKey[0],
    });
  }

  async function deleteCompany() {
    const isConfirmed = await confirm({
      title: t('company.deleteTitle', { name }),
      message: t('company.deleteMessage'),
      confirmLabel: t('company.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unwrapResult(connection.api.DELETE('/company')).then(
        returnToOnboarding,
        showError,
      );
    }
  }

  return { isDeletable: data?.isDeletable ?? false, deleteCompany };
}
