import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ruler from 'lucide-react-native/icons/ruler';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatArea } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getVisitQuery } from '../../../shared/queries/customers';
import { ActionTile } from '../../../shared/ui/ActionTile';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { VisitPeople } from '../components/VisitPeople';
import type { Visit } from '../domain/visits';
import { useVisitCancellation } from '../hooks/useVisitCancellation';
import { useCustomerText } from '../locales';

const STATE_TONES = {
  booked: 'info',
  done: 'success',
  cancelled: 'neutral',
} as const;

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>) {
  const t = useCustomerText();
  const query = useQuery(getVisitQuery(route.params.appointmentId));
  return (
    <QueryScreen query={query} title={t('visit.title')}>
      {visit => <VisitDetail visit={visit} />}
    </QueryScreen>
  );
}

function VisitDetail({ visit }: { visit: Visit }) {
  const t = useCustomerText();
  const navigation = useNavigation();
  const { formatTime, formatWeekdayDate } = useCompanyDates();
  const cancelVisit = useVisitCancellation(visit);
  const { customer, state } = visit;
  const actions = state === 'booked' ? visit.allowedActions : [];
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
      footer={
        actions.includes('measure') && (
          <FooterBar>
            <Button
              icon={Ruler}
              label={t('visit.measure')}
              onPress={() => navigation.navigate('Measurement', params)}
            />
          </FooterBar>
        )
      }
    >
      <Card className="gap-1">
        <Text variant="metadata" color="muted-foreground">
          {formatWeekdayDate(visit.at)}
        </Text>
        <Text variant="title" isTabular>
          {formatTime(visit.at)}
        </Text>
        <Text selectable>
          {joinDetails(
            customer.address,
            customer.areaM2 && formatArea(customer.areaM2),
          )}
        </Text>
      </Card>
      {actions.includes('edit') && (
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
    </Screen>
  );
}
