import { useQuery } from '@tanstack/react-query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import type { ScreenProps } from '../../../shared/navigation/types';
import { FormStaffField } from '../../../shared/pickers/FormStaffField';
import {
  getCustomerQuery,
  getVisitQuery,
} from '../../../shared/queries/customers';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormTimeField } from '../../../shared/ui/form/FormTimeField';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { DayStrip } from '../components/DayStrip';
import { VisitRows } from '../components/VisitRows';
import type { Visit } from '../domain/visits';
import { useVisitForm } from '../hooks/useVisitForm';
import { useCustomerText } from '../locales';

export function VisitFormScreen({
  route: { params },
}: ScreenProps<'VisitForm'>) {
  return params.appointmentId ? (
    <ExistingVisitForm appointmentId={params.appointmentId} />
  ) : (
    <VisitForm customerId={params.customerId} />
  );
}

function ExistingVisitForm({ appointmentId }: { appointmentId: string }) {
  const t = useCustomerText();
  const query = useQuery(getVisitQuery(appointmentId));
  return (
    <QueryScreen query={query} title={t('visit.editTitle')}>
      {visit => <VisitForm customerId={visit.customerId} visit={visit} />}
    </QueryScreen>
  );
}

function VisitForm({
  customerId,
  visit,
}: {
  customerId: string;
  visit?: Visit;
}) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const { today, formatTime } = useCompanyDates();
  const { data: customer } = useQuery(getCustomerQuery(customerId));
  const {
    control,
    submit,
    date,
    setDate,
    designerVisits,
    sameDayVisits,
    overlappingVisit,
  } = useVisitForm(customerId, visit);

  return (
    <Screen
      header={
        <StackHeader
          title={t(visit ? 'visit.editTitle' : 'visit.bookTitle')}
          subtitle={joinDetails(customer?.name, customer?.address)}
        />
      }
      footer={
        <FooterBar>
          <Button
            label={visit ? tCommon('save') : t('visit.book')}
            onPress={submit}
          />
        </FooterBar>
      }
    >
      <FormStaffField control={control} name="designerId" role="designer" />
      <DayStrip value={date} onChange={setDate} visits={designerVisits ?? []} />
      <View className="flex-row gap-3">
        <FormDateField
          control={control}
          name="date"
          label={t('visit.date')}
          minDate={today}
          className="flex-[3]"
        />
        <FormTimeField
          control={control}
          name="time"
          label={t('visit.time')}
          className="flex-[2]"
        />
      </View>
      {overlappingVisit && (
        <Notice
          tone="warning"
          message={t('visit.overlap', {
            designer: overlappingVisit.designer.displayName,
            time: formatTime(overlappingVisit.at),
          })}
        />
      )}
      {sameDayVisits && (
        <>
          <SectionLabel title={t('visit.sameDay')} />
          {sameDayVisits.length > 0 ? (
            <VisitRows
              visits={sameDayVisits}
              getSubtitle={other =>
                joinDetails(other.customer.name, other.customer.address)
              }
            />
          ) : (
            <Notice
              tone="success"
              icon={CalendarCheck}
              message={t('visit.noOtherVisits')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
