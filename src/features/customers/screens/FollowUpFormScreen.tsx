import { View } from 'react-native';
import { useCommonText } from '../../../shared/locales';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { Chip } from '../../../shared/ui/Chip';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { useFollowUpForm } from '../hooks/useFollowUpForm';
import { useCustomerText } from '../locales';

export function FollowUpFormScreen({ route }: ScreenProps<'FollowUpForm'>) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const { control, submit, today, customerName, setReminderDays } =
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
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          role="button"
          label={tCommon('tomorrow')}
          onPress={() => setReminderDays(1)}
        />
        <Chip
          role="button"
          label={t('followUp.inThreeDays')}
          onPress={() => setReminderDays(3)}
        />
        <Chip
          role="button"
          label={t('followUp.nextWeek')}
          onPress={() => setReminderDays(7)}
        />
      </View>
    </Screen>
  );
}
