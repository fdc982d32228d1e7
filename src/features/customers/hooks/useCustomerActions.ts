import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useToast } from '../../../shared/ui/useToast';
import {
  isConvertible,
  type Customer,
  type CustomerStatus,
} from '../domain/customer';
import { useCustomerText } from '../locales';

export function useCustomerActions(customer: Customer) {
  const t = useCustomerText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirmDeletion = useDeletion();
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

  function deleteCustomer() {
    return confirmDeletion(
      {
        title: t('detail.deleteTitle', { name: customer.name }),
        message: t('detail.deleteMessage'),
      },
      () =>
        write(['customer'], api =>
          api.DELETE('/customers/{customer_id}', { params }),
        ),
    );
  }

  function restoreCustomer() {
    return write(['customer'], api =>
      api.POST('/customers/{customer_id}/restore', { params }),
    ).catch(showError);
  }

  return { changeStatus, convertToProject, deleteCustomer, restoreCustomer };
}
