import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCommonText } from '../../../shared/locales';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useToast } from '../../../shared/ui/useToast';
import {
  isConvertible,
  type Customer,
  type CustomerStatus,
} from '../domain/customer';
import { useCustomerText } from '../locales';

export function useCustomerActions(customer: Customer) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const params = { path: { customer_id: customer.id } };

  function changeStatus(status: CustomerStatus, reason?: string) {
    return write(['customer'], api =>
      api.POST('/customers/{customer_id}/change-status', {
        params,
        body: { status, reason },
      }),
    );
  }

  function convertToProject() {
    if (isConvertible(customer)) {
      navigation.navigate('ProjectConversion', { customerId: customer.id });
    } else {
      showToast({ message: t('detail.convertRefused'), tone: 'warning' });
    }
  }

  async function deleteCustomer() {
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { name: customer.name }),
      message: t('detail.deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write(['customer'], api =>
        api.DELETE('/customers/{customer_id}', { params }),
      ).then(() => navigation.goBack(), showError);
    }
  }

  function restoreCustomer() {
    return write(['customer'], api =>
      api.POST('/customers/{customer_id}/restore', { params }),
    ).catch(showError);
  }

  return { changeStatus, convertToProject, deleteCustomer, restoreCustomer };
}
