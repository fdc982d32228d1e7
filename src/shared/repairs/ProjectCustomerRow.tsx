import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { formatPhone } from '../domain/phones';
import type { Project } from '../domain/projects';
import { useCallPhone } from '../hooks/useCallPhone';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useRepairText } from './repairText';

/** The project's customer, with a call button unless the phone is masked. */
export function ProjectCustomerRow({ project }: { project: Project }) {
  const t = useRepairText();
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const {
    id: customerId,
    name,
    phone,
    address,
    canViewPhone,
  } = project.customer;
  // A project is named after its address by default.
  const isAddressShown = address !== '' && address !== project.name;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatPhone(phone)}
      onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      action={
        canViewPhone && (
          <IconButton
            icon={Phone}
            variant="tinted"
            label={t('call', { name })}
            onPress={() => callPhone(phone)}
          />
        )
      }
    >
      {isAddressShown && (
        <Text variant="metadata" color="muted-foreground">
          {address}
        </Text>
      )}
    </ListRow>
  );
}
