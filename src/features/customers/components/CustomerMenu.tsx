import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useCommonText } from '../../../shared/locales';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { IconButton } from '../../../shared/ui/IconButton';
import type { Customer } from '../domain/customer';
import { useCustomerActions } from '../hooks/useCustomerActions';
import { useCustomerText } from '../locales';

export function CustomerMenu({ customer }: { customer: Customer }) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { deleteCustomer } = useCustomerActions(customer);
  const { id: customerId, allowedActions } = customer;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={tCommon('moreActions')}
        onPress={menu.open}
      />
      <ActionSheet
        {...menu.props}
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
    </>
  );
}
