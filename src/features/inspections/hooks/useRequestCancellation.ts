import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import type { InspectionRequest } from '../domain/inspections';
import { useInspectionText } from '../locales';

export function useRequestCancellation(request: InspectionRequest) {
  const t = useInspectionText();
  const confirm = useConfirmation();
  const write = useApiWrite();
  const showError = useErrorToast();

  return async function cancelRequest() {
    const isConfirmed = await confirm({
      title: t('request.cancelTitle', { name: request.project.name }),
      message: t('request.cancelMessage'),
      confirmLabel: t('request.cancel'),
      cancelLabel: t('request.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write(['inspection_request'], api =>
        api.POST('/inspection-requests/{request_id}/cancel', {
          params: { path: { request_id: request.id } },
        }),
      ).catch(showError);
    }
  };
}
