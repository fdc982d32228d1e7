import {
  isClientError,
  unwrapResult,
} from '../../../shared/infrastructure/api/ApiError';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { useCustomerText } from '../locales';

/** Returns a function that resolves with false if `phone` is on file and the user backs out. */
export function useDuplicatePhoneCheck(customerId: string) {
  const t = useCustomerText();
  const confirm = useConfirmation();
  const { api } = useSession().connection;

  return async function confirmPhone(phone: string): Promise<boolean> {
    const { owners } = await unwrapResult(
      api.POST('/customers/check-phone', {
        body: { phone, excludedCustomerId: customerId },
      }),
    ).catch(error => {
      // The check is rate-limited, and only advises: a refusal must not block the save.
      if (isClientError(error)) {
        return { owners: [] };
      }
      throw error;
    });
    return (
      owners.length === 0 ||
      confirm({
        title: t('form.duplicateTitle'),
        message: t('form.duplicateMessage', {
          owners: owners.map(owner => owner.displayName).join(', '),
        }),
        confirmLabel: t('form.duplicateConfirm'),
      })
    );
  };
}
