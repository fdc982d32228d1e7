import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import type { Visit } from '../domain/visits';
import { useCustomerText } from '../locales';

export function useVisitCancellation(visit: Visit) {
  const t = useCustomerText();
  const write = useApiWrite();
  const confirm = useConfirmation();
  const showError = useErrorToast();

  return async function cancelVisit() {
    const isConfirmed = await confirm({
      title: t('visit.cancelTitle', { name: visit.customer.name }),
      confirmLabel: t('visit.cancel'),
      cancelLabel: t('visit.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write(['appointment'], api =>
        api.POST('/appointments/{appointment_id}/cancel', {
          params: { path: { appointment_id: visit.id } },
        }),
      ).catch(showError);
    }
  };
}
