import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { Evidence } from '../../../shared/money/types';
import type { Contract } from '../domain/types';
import { useContractText } from '../locales';

export function useContractActions(contract: Contract) {
  const t = useContractText();
  const write = useApiWrite();
  const confirmDeletion = useDeletion();
  const params = { path: { contract_id: contract.id } };

  return {
    signContract: (body: Evidence) =>
      write(['contract'], api =>
        api.POST('/contracts/{contract_id}/sign', { params, body }),
      ),
    voidContract: (reason: string) =>
      write(['contract'], api =>
        api.POST('/contracts/{contract_id}/void', { params, body: { reason } }),
      ),
    deleteDraft: () =>
      confirmDeletion(
        { title: t('contract.deleteTitle', { name: contract.projectName }) },
        () =>
          write(['contract'], api =>
            api.DELETE('/contracts/{contract_id}', { params }),
          ),
      ),
  };
}
