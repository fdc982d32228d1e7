import { View } from 'react-native';
import { CustomerStatusBadge } from '../../../shared/components/statusBadges';
import { formatArea } from '../../../shared/domain/decimals';
import { formatPhone } from '../../../shared/domain/phones';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import type { FigureProps } from '../../../shared/ui/Figure';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { Text } from '../../../shared/ui/Text';
import { getNextCallAt, type Customer } from '../domain/customer';
import { useCustomerText } from '../locales';
import { AddressLine } from './AddressLine';

export function CustomerCard({ customer }: { customer: Customer }) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const { today, getDate, formatRelativeDate } = useCompanyDates();
  const { name, address, areaM2, budgetRange, notes } = customer;
  const nextCallAt = getNextCallAt(customer);

  const figures: FigureProps[] = [];
  if (areaM2) {
    figures.push({ label: t('fields.area'), value: formatArea(areaM2) });
  }
  if (budgetRange) {
    figures.push({ label: t('detail.budget'), value: budgetRange });
  }
  if (nextCallAt) {
    const isOverdue = getDate(nextCallAt) < today;
    figures.push({
      label: t(isOverdue ? 'detail.overdueCall' : 'detail.nextCall'),
      value: formatRelativeDate(nextCallAt),
      color: isOverdue ? 'destructive' : undefined,
    });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <Avatar name={name} size="large" />
        <View className="flex-1 gap-1 self-center">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text role="heading" variant="figure" className="shrink">
              {name}
            </Text>
            <CustomerStatusBadge status={customer.status} />
          </View>
          <Text variant="metadata" color="muted-foreground">
            {joinDetails(
              formatPhone(customer.phone),
              tCommon(`customerSources.${customer.source}`),
            )}
          </Text>
        </View>
      </View>
      <AddressLine text={address} />
      {figures.length > 0 && (
        <FigureRow isInset size="small" figures={figures} />
      )}
      {Boolean(notes) && <Text selectable>{notes}</Text>}
    </Card>
  );
}
