import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatDecimal } from '../../../shared/domain/decimals';
import { useCommonText } from '../../../shared/locales';
import { Button } from '../../../shared/ui/Button';
import { Figure } from '../../../shared/ui/Figure';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ScheduleItemCard } from '../components/ScheduleItemCard';
import { MAX_SCHEDULE_ITEM_COUNT } from '../domain/forms';
import { SCHEDULE_QUERY } from '../domain/queries';
import type { InstalmentSchedule } from '../domain/types';
import { useScheduleForm } from '../hooks/useScheduleForm';
import { useContractText } from '../locales';

export function InstalmentScheduleScreen() {
  const t = useContractText();
  const query = useQuery(SCHEDULE_QUERY);
  return (
    <QueryScreen query={query} title={t('schedule.title')} skeleton="cards">
      {schedule => <ScheduleForm schedule={schedule} />}
    </QueryScreen>
  );
}

function ScheduleForm({ schedule }: { schedule: InstalmentSchedule }) {
  const t = useContractText();
  const tCommon = useCommonText();
  const {
    control,
    fields,
    stageNames,
    percentageSum,
    addItem,
    removeItem,
    submit,
  } = useScheduleForm(schedule);
  const isComplete = percentageSum.eq(100);

  return (
    <Screen
      header={
        <StackHeader
          title={t('schedule.title')}
          subtitle={t('schedule.subtitle')}
        />
      }
      footer={
        <FooterBar
          leading={
            <Figure
              labelPosition="above"
              label={t(isComplete ? 'schedule.total' : 'schedule.wrongTotal')}
              value={`${formatDecimal(percentageSum)}%`}
              color={isComplete ? undefined : 'destructive'}
            />
          }
        >
          <Button
            label={tCommon('save')}
            isDisabled={!isComplete}
            onPress={submit}
          />
        </FooterBar>
      }
    >
      {fields.map(({ id }, index) => (
        <ScheduleItemCard
          key={id}
          control={control}
          index={index}
          stageNames={stageNames}
          onRemove={fields.length > 1 ? () => removeItem(index) : undefined}
        />
      ))}
      {fields.length < MAX_SCHEDULE_ITEM_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('schedule.addItem')}
          onPress={addItem}
        />
      )}
    </Screen>
  );
}
