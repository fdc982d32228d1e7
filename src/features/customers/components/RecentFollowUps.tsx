import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { useCustomerTimeline } from '../hooks/useCustomerTimeline';
import { useCustomerText } from '../locales';

const MAX_ENTRY_COUNT = 3;

/** Renders nothing while the customer has no follow-up. */
export function RecentFollowUps({ customerId }: { customerId: string }) {
  const t = useCustomerText();
  const { formatRelativeDate } = useCompanyDates();
  const entries = useCustomerTimeline(customerId)
    .entries.filter(entry => entry.followUp)
    .slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('followUp.recent')} />
      <RowGroup>
        {entries.map(({ id, followUp, actor, createdAt }) => (
          <View key={id} className="gap-0.5 px-4 py-3">
            <Text selectable>{followUp?.text}</Text>
            <Text variant="metadata" color="muted-foreground">
              {joinDetails(actor.displayName, formatRelativeDate(createdAt))}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
