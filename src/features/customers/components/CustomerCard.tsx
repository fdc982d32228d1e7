import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { CustomerStatusBadge } from '../../../shared/components/statusBadges';
import { formatArea } from '../../../shared/domain/decimals';
import { formatPhone } from '../../../shared/domain/phones';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import type { Customer } from '../domain/customer';
import { useCustomerText } from '../locales';

export function CustomerCard({ customer }: { customer: Customer }) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const { formatRelativeDate } = useCompanyDates();
  const { name, address, areaM2, nextFollowUpAt, notes } = customer;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size="large" />
        <View className="flex-1 gap-0.5">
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
      {Boolean(address) && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={MapPin} size={16} color="muted-foreground" />
          <Text
            variant="metadata"
            color="muted-foreground"
            className="flex-1"
            selectable
          >
            {address}
          </Text>
        </View>
      )}
      <FigureRow
        isInset
        size="small"
        figures={[
          { label: t('fields.area'), value: areaM2 ? formatArea(areaM2) : '—' },
          { label: t('detail.budget'), value: customer.budgetRange || '—' },
          {
            label: t('detail.nextCall'),
            value: nextFollowUpAt ? formatRelativeDate(nextFollowUpAt) : '—',
          },
        ]}
      />
      {Boolean(notes) && <Text selectable>{notes}</Text>}
    </Card>
  );
}
