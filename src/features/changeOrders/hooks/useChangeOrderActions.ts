import { useNavigation } from '@react-navigation/native';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useOpenDocument } from '../../../shared/hooks/useOpenDocument';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { Evidence } from '../../../shared/money/types';
import type { ChangeOrder } from '../domain/types';
import { useChangeOrderText } from '../locales';

const KINDS = ['change_order'] as const;

export function useChangeOrderActions({ id, projectId, version }: ChangeOrder) {
  const t = useChangeOrderText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirmDeletion = useDeletion();
  const openDocument = useOpenDocument();
  const params = { path: { change_order_id: id } };

  return {
    editDraft: () =>
      navigation.navigate('ChangeOrderForm', { projectId, sourceId: id }),
    copyToDraft: () =>
      navigation.navigate('ChangeOrderForm', {
        projectId,
        sourceId: id,
        isCopy: true,
      }),
    deleteDraft: () =>
      confirmDeletion({ title: t('deleteTitle', { number: version }) }, () =>
        write(KINDS, api =>
          api.DELETE('/change-orders/{change_order_id}', { params }),
        ),
      ),
    submitDraft: () =>
      write(KINDS, api =>
        api.POST('/change-orders/{change_order_id}/submit', { params }),
      ),
    approveSubmission: () =>
      write(KINDS, api =>
        api.POST('/change-orders/{change_order_id}/approve', {
          params,
          body: {},
        }),
      ),
    rejectSubmission: (comment: string) =>
      write(KINDS, api =>
        api.POST('/change-orders/{change_order_id}/reject', {
          params,
          body: { comment },
        }),
      ),
    confirmChangeOrder: (body: Evidence) =>
      write(KINDS, api =>
        api.POST('/change-orders/{change_order_id}/confirm', { params, body }),
      ),
    voidChangeOrder: (reason: string) =>
      write(KINDS, api =>
        api.POST('/change-orders/{change_order_id}/void', {
          params,
          body: { reason },
        }),
      ),
    openPdf: () =>
      openDocument(t('numbered', { number: version }), api =>
        api.POST('/change-orders/{change_order_id}/document', { params }),
      ),
  };
}
