import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import type { Customer } from '../domain/customer';
import { useCustomerActions } from '../hooks/useCustomerActions';
import { useCustomerText } from '../locales';

export function CustomerMenu({ customer }: { customer: Customer }) {
  const t = useCustomerText();
  const navigation = useNavigation();
  const { deleteCustomer } = useCustomerActions(customer);
  const { id: customerId, allowedActions } = customer;

  return (
    <ActionMenu
      title={customer.name}
      actions={[
        allowedActions.includes('edit') && {
          icon: Pencil,
          label: t('form.editTitle'),
          onPress: () => navigation.navigate('CustomerForm', { customerId }),
        },
        {
          icon: History,
          label: t('detail.history'),
          onPress: () => navigation.navigate('History', { customerId }),
        },
        allowedActions.includes('delete') &&
          !customer.archivedAt && {
            icon: Trash2,
            label: t('detail.delete'),
            isDestructive: true,
            onPress: deleteCustomer,
          },
      ]}
    />
  );
}
