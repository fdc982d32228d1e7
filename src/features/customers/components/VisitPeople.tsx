import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { formatPhone } from '../../../shared/domain/phones';
import { useCallPhone } from '../../../shared/hooks/useCallPhone';
import { useCommonText } from '../../../shared/locales';
import { Avatar } from '../../../shared/ui/Avatar';
import { IconButton } from '../../../shared/ui/IconButton';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import type { Visit } from '../domain/visits';
import { useCustomerText } from '../locales';

/** Someone who sees the customer's phone masked is offered a call to the owner instead. */
export function VisitPeople({
  visit: { customer, owner, designer },
}: {
  visit: Visit;
}) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const callPhone = useCallPhone();

  function renderCallButton(name: string, phone: string) {
    return (
      <IconButton
        icon={Phone}
        variant="tinted"
        label={t('visit.callPerson', { name })}
        onPress={() => callPhone(phone)}
      />
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={customer.name}
        subtitle={formatPhone(customer.phone)}
        leading={<Avatar name={customer.name} />}
        action={
          customer.canViewPhone
            ? renderCallButton(customer.name, customer.phone)
            : undefined
        }
        onPress={() =>
          navigation.navigate('CustomerDetail', { customerId: customer.id })
        }
      />
      <ListRow
        title={owner.displayName}
        subtitle={t('visit.ownerRole')}
        leading={<Avatar name={owner.displayName} />}
        action={
          customer.canViewPhone
            ? undefined
            : renderCallButton(owner.displayName, owner.phone)
        }
      />
      <ListRow
        title={designer.displayName}
        subtitle={tCommon('roles.designer')}
        leading={<Avatar name={designer.displayName} />}
      />
    </RowGroup>
  );
}
