import { addDaysToDate } from '../../../shared/domain/dates';
import { useCommonText } from '../../../shared/locales';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { RecentFollowUps } from '../components/RecentFollowUps';
import { useFollowUpForm } from '../hooks/useFollowUpForm';
import { useCustomerText } from '../locales';

export function FollowUpFormScreen({ route }: ScreenProps<'FollowUpForm'>) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const { control, submit, today, customerName, nextDate, setNextDate } =
    useFollowUpForm(route.params);
  return (
    <Screen
      header={
        <StackHeader title={t('followUp.title')} subtitle={customerName} />
      }
      footer={
        <FooterBar>
          <Button label={t('followUp.submit')} onPress={submit} />
        </FooterBar>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('followUp.text')}
        placeholder={t('followUp.placeholder')}
        multiline
        autoFocus
      />
      <FormDateField
        control={control}
        name="nextDate"
        label={t('followUp.nextDate')}
        placeholder={t('followUp.none')}
        minDate={today}
        isClearable
      />
      <FilterChips
        options={[
          { value: addDaysToDate(today, 1), label: tCommon('tomorrow') },
          { value: addDaysToDate(today, 3), label: t('followUp.inThreeDays') },
          { value: addDaysToDate(today, 7), label: t('followUp.nextWeek') },
        ]}
        value={nextDate ?? ''}
        onChange={setNextDate}
      />
      <RecentFollowUps customerId={route.params.customerId} />
    </Screen>
  );
}
