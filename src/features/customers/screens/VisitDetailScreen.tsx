import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { formatArea } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { getVisitQuery } from '../../../shared/queries/customers';
import { ActionTile } from '../../../shared/ui/ActionTile';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { AddressLine } from '../components/AddressLine';
import { RecentFollowUps } from '../components/RecentFollowUps';
import { VisitPeople } from '../components/VisitPeople';
import type { Visit } from '../domain/visits';
import { useVisitCancellation } from '../hooks/useVisitCancellation';
import { useCustomerText } from '../locales';

const STATE_TONES = {
  booked: 'info',
  done: 'success',
  cancelled: 'neutral',
} as const;

interface Props {
  appointmentId: string;
  /** Another feature's button for the visit's measurement. */
  renderFooter: (visit: Visit) => ReactNode;
}

export function VisitDetailScreen({ appointmentId, renderFooter }: Props) {
  const t = useCustomerText();
  const query = useQuery(getVisitQuery(appointmentId));
  return (
    <QueryScreen query={query} title={t('visit.title')}>
      {visit => <VisitDetail visit={visit} footer={renderFooter(visit)} />}
    </QueryScreen>
  );
}

function VisitDetail({ visit, footer }: { visit: Visit; footer: ReactNode }) {
  const t = useCustomerText();
  const navigation = useNavigation();
  const { formatTime, formatWeekdayDate } = useCompanyDates();
  const cancelVisit = useVisitCancellation(visit);
  const { customer, state } = visit;
  const canEdit = state === 'booked' && visit.allowedActions.includes('edit');
  const params = { customerId: customer.id, appointmentId: visit.id };

  return (
    <Screen
      header={
        <StackHeader
          title={t('visit.title')}
          subtitle={customer.name}
          trailing={
            <StatusBadge
              label={t(`visit.states.${state}`)}
              tone={STATE_TONES[state]}
            />
          }
        />
      }
      footer={footer}
    >
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile {...RECORD_APPEARANCE.appointment} />
          <View className="flex-1">
            <Text variant="figure" isTabular>
              {formatTime(visit.at)}
            </Text>
            <Text>{formatWeekdayDate(visit.at)}</Text>
          </View>
        </View>
        <AddressLine
          text={joinDetails(
            customer.address,
            customer.areaM2 && formatArea(customer.areaM2),
          )}
        />
      </Card>
      {canEdit && (
        <View className="flex-row gap-2">
          <ActionTile
            icon={CalendarClock}
            label={t('visit.editTitle')}
            onPress={() => navigation.navigate('VisitForm', params)}
          />
          <ActionTile
            icon={CalendarX}
            label={t('visit.cancel')}
            onPress={cancelVisit}
          />
        </View>
      )}
      <SectionLabel title={t('visit.people')} />
      <VisitPeople visit={visit} />
      <RecentFollowUps customerId={customer.id} />
    </Screen>
  );
}
