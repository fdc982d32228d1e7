import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CustomerStatusBadge } from '../../../shared/components/statusBadges';
import { formatArea } from '../../../shared/domain/decimals';
import { formatPhone } from '../../../shared/domain/phones';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { Avatar } from '../../../shared/ui/Avatar';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { useCustomerText } from '../locales';

export const CustomerRow = memo(
  ({ customer }: { customer: Schemas['CustomerSummary'] }) => {
    const t = useCustomerText();
    const navigation = useNavigation();
    const { today, getDate, formatRelativeDate, formatTime } =
      useCompanyDates();
    const { nextVisitAt, nextFollowUpAt } = customer;

    function describeNextStep(): string {
      if (nextVisitAt) {
        const isToday = getDate(nextVisitAt) === today;
        return t('list.visitAt', {
          time: isToday
            ? formatTime(nextVisitAt)
            : formatRelativeDate(nextVisitAt),
        });
      }
      const isCallDue =
        nextFollowUpAt &&
        getDate(nextFollowUpAt) <= today &&
        customer.status !== 'lost';
      return isCallDue
        ? t('list.callToday')
        : formatRelativeDate(customer.updatedAt);
    }

    return (
      <ListRow
        title={customer.name}
        subtitle={joinDetails(
          formatPhone(customer.phone),
          customer.areaM2 && formatArea(customer.areaM2),
        )}
        leading={<Avatar name={customer.name} />}
        trailing={
          <>
            <CustomerStatusBadge status={customer.status} />
            <Text variant="metadata" color="muted-foreground">
              {describeNextStep()}
            </Text>
          </>
        }
        onPress={() =>
          navigation.navigate('CustomerDetail', { customerId: customer.id })
        }
      />
    );
  },
);
