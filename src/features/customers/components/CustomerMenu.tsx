import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import { IconButton } from '../../../shared/ui/IconButton';
import type { Customer } from '../domain/customer';
import { useCustomerActions } from '../hooks/useCustomerActions';
import { useCustomerText } from '../locales';

export function CustomerMenu({ customer }: { customer: Customer }) {
  const t = useCustomerText();
  const navigation = useNavigation();
  const { convertToProject, deleteCustomer } = useCustomerActions(customer);
  const { id: customerId, allowedActions, archivedAt } = customer;
  const historyAction = {
    icon: History,
    label: t('detail.history'),
    onPress: () => navigation.navigate('History', { customerId }),
  };

  if (!allowedActions.includes('edit')) {
    return <IconButton {...historyAction} />;
  }
  return (
    <ActionMenu
      title={customer.name}
      actions={[
        {
          icon: Pencil,
          label: t('form.editTitle'),
          onPress: () => navigation.navigate('CustomerForm', { customerId }),
        },
        allowedActions.includes('convert') &&
          !archivedAt && {
            icon: HardHat,
            label: t('detail.newProject'),
            onPress: convertToProject,
          },
        historyAction,
        allowedActions.includes('delete') &&
          !archivedAt && {
            icon: Trash2,
            label: t('detail.delete'),
            isDestructive: true,
            onPress: deleteCustomer,
          },
      ]}
    />
  );
}
