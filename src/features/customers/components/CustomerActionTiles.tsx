import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { CUSTOMER_STATUS_TONES } from '../../../shared/components/statusBadges';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useCallPhone } from '../../../shared/hooks/useCallPhone';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useCommonText } from '../../../shared/locales';
import { ActionTile } from '../../../shared/ui/ActionTile';
import { IconTile } from '../../../shared/ui/IconTile';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { SelectSheet } from '../../../shared/ui/SelectSheet';
import {
  CUSTOMER_STATUSES,
  type Customer,
  type CustomerStatus,
} from '../domain/customer';
import { useCustomerActions } from '../hooks/useCustomerActions';
import { useCustomerText } from '../locales';

export function CustomerActionTiles({ customer }: { customer: Customer }) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const showError = useErrorToast();
  const { changeStatus } = useCustomerActions(customer);
  const statusSheet = useDisclosure();
  const lostSheet = useDisclosure();
  const { id: customerId, allowedActions, canViewPhone } = customer;

  function selectStatus(status: CustomerStatus) {
    if (status === 'lost') {
      lostSheet.open();
    } else {
      changeStatus(status).catch(showError);
    }
  }

  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon={Phone}
        label={t(canViewPhone ? 'detail.call' : 'detail.callOwner')}
        onPress={() =>
          callPhone(canViewPhone ? customer.phone : customer.owner.phone)
        }
      />
      {allowedActions.includes('add_follow_up') && (
        <ActionTile
          icon={MessageSquarePlus}
          label={t('detail.followUp')}
          onPress={() => navigation.navigate('FollowUpForm', { customerId })}
        />
      )}
      {allowedActions.includes('book_visit') && (
        <ActionTile
          icon={CalendarPlus}
          label={t('detail.bookVisit')}
          onPress={() => navigation.navigate('VisitForm', { customerId })}
        />
      )}
      {allowedActions.includes('change_status') && (
        <ActionTile
          icon={Flag}
          label={t('detail.status')}
          onPress={statusSheet.open}
        />
      )}
      <SelectSheet
        {...statusSheet.props}
        title={t('status.title')}
        options={CUSTOMER_STATUSES.map(value => ({
          value,
          label: tCommon(`customerStatuses.${value}`),
          description: t(`status.descriptions.${value}`),
          leading: <IconTile icon={Flag} tone={CUSTOMER_STATUS_TONES[value]} />,
        }))}
        value={customer.status}
        onChange={selectStatus}
      />
      <PromptSheet
        {...lostSheet.props}
        title={t('status.lostTitle')}
        message={
          customer.nextVisitAt ? t('status.lostCancelsVisit') : undefined
        }
        label={t('status.lostReason')}
        placeholder={t('status.lostPlaceholder')}
        submitLabel={t('status.lostTitle')}
        onSubmit={reason => changeStatus('lost', reason)}
        getErrorMessage={getErrorMessage}
      />
    </View>
  );
}
