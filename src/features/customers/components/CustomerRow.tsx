import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { CustomerStatusBadge } from '../../../shared/components/statusBadges';
import { formatArea } from '../../../shared/domain/decimals';
import { formatPhone } from '../../../shared/domain/phones';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Avatar } from '../../../shared/ui/Avatar';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { Text } from '../../../shared/ui/Text';
import { getNextCallAt, type CustomerSummary } from '../domain/customer';
import { useCustomerText } from '../locales';

/** Each of the two lines has its own right column, so the badge takes no width from the phone. */
export const CustomerRow = memo(
  ({ customer }: { customer: CustomerSummary }) => {
    const navigation = useNavigation();
    const isNarrow = useIsNarrow();
    const { id: customerId, name, areaM2 } = customer;
    return (
      <PressableArea
        className="flex-row items-center gap-3 px-4 py-3"
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      >
        <Avatar name={name} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <Text weight="semibold" numberOfLines={2} className="shrink">
              {name}
            </Text>
            <CustomerStatusBadge status={customer.status} />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="metadata" color="muted-foreground">
              {joinDetails(
                formatPhone(customer.phone),
                !isNarrow && areaM2 && formatArea(areaM2),
              )}
            </Text>
            <ScheduleText customer={customer} />
          </View>
        </View>
      </PressableArea>
    );
  },
);

/** The next visit, a due call, or else the date of the last change. */
function ScheduleText({ customer }: { customer: CustomerSummary }) {
  const t = useCustomerText();
  const { today, getDate, formatRelativeDate, formatTime } = useCompanyDates();
  const { nextVisitAt } = customer;
  const nextCallAt = getNextCallAt(customer);

  if (nextVisitAt) {
    const isToday = getDate(nextVisitAt) === today;
    const format = isToday ? formatTime : formatRelativeDate;
    return (
      <Text variant="metadata" weight="medium">
        {t('list.visitAt', { time: format(nextVisitAt) })}
      </Text>
    );
  }
  if (nextCallAt && getDate(nextCallAt) <= today) {
    return (
      <Text variant="metadata" weight="medium">
        {t('list.callToday')}
      </Text>
    );
  }
  return (
    <Text variant="metadata" color="muted-foreground">
      {formatRelativeDate(customer.updatedAt)}
    </Text>
  );
}
