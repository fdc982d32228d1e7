import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useSearchText } from '../../../shared/hooks/useSearchText';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { getCustomersQuery } from '../../../shared/queries/customers';
import { getActiveUsersQuery } from '../../../shared/queries/staff';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { useToast } from '../../../shared/ui/useToast';
import { useCustomerText } from '../locales';

export function useReassignment() {
  const t = useCustomerText();
  const write = useApiWrite();
  const confirm = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [currentOwnerId, setCurrentOwnerId] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { searchFieldProps, searchText } = useSearchText();
  const query = useInfiniteQuery(
    getCustomersQuery({ searchText, ownerId: currentOwnerId ?? undefined }),
  );
  const ownerOptions = (useQuery(getActiveUsersQuery()).data?.items ?? [])
    .filter(({ roles }) => roles.includes('sales') || roles.includes('admin'))
    .map(user => ({ value: user.id, label: user.displayName }));

  async function reassignTo(ownerId: string) {
    const name = ownerOptions.find(option => option.value === ownerId)?.label;
    const isConfirmed = await confirm({
      title: t('reassignment.confirmTitle', {
        count: selectedIds.length,
        name,
      }),
      confirmLabel: t('reassignment.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await write(['customer'], api =>
        api.POST('/customers/reassign', {
          body: { customerIds: selectedIds, ownerId },
        }),
      );
      setSelectedIds([]);
      showToast({ message: t('reassignment.done', { name }) });
    } catch (error) {
      showError(error);
    }
  }

  return {
    query,
    searchFieldProps,
    ownerOptions,
    currentOwnerId,
    setCurrentOwnerId,
    selectedIds,
    setSelectedIds,
    reassignTo,
  };
}
