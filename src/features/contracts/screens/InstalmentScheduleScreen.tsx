import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatDecimal } from '../../../shared/domain/decimals';
import { useCommonText } from '../../../shared/locales';
import { Button } from '../../../shared/ui/Button';
import { Figure } from '../../../shared/ui/Figure';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { ScheduleItemSheet } from '../components/ScheduleItemSheet';
import { ScheduleRows } from '../components/ScheduleRows';
import { SCHEDULE_QUERY } from '../domain/queries';
import type { InstalmentSchedule } from '../domain/types';
import { useScheduleForm } from '../hooks/useScheduleForm';
import { useContractText } from '../locales';

export function InstalmentScheduleScreen() {
  const t = useContractText();
  const query = useQuery(SCHEDULE_QUERY);
  return (
    <QueryScreen query={query} title={t('schedule.title')} skeleton="list">
      {schedule => <ScheduleForm schedule={schedule} />}
    </QueryScreen>
  );
}

function ScheduleForm({ schedule }: { schedule: InstalmentSchedule }) {
  const t = useContractText();
  const tCommon = useCommonText();
  const {
    items,
    percentageSum,
    canAddItem,
    getItem,
    setItem,
    removeItem,
    saveSchedule,
  } = useScheduleForm(schedule);
  const [openIndex, setOpenIndex] = useState<number>();
  const closeSheet = () => setOpenIndex(undefined);
  const isComplete = percentageSum.eq(100);

  function renderSheet(index: number) {
    const canRemove = items.length > 1 && index < items.length;
    function removeOpenItem() {
      removeItem(index);
      closeSheet();
    }
    return (
      <ScheduleItemSheet
        title={t('schedule.item', { number: index + 1 })}
        item={getItem(index)}
        onSave={item => {
          setItem(index, item);
          closeSheet();
        }}
        onRemove={canRemove ? removeOpenItem : undefined}
        onClose={closeSheet}
      />
    );
  }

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
            onPress={saveSchedule}
          />
        </FooterBar>
      }
    >
      <ScheduleRows items={items} onOpen={setOpenIndex} />
      {canAddItem && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('schedule.addItem')}
          onPress={() => setOpenIndex(items.length)}
        />
      )}
      <Text variant="metadata" color="muted-foreground">
        {t('schedule.hint')}
      </Text>
      {openIndex !== undefined && renderSheet(openIndex)}
    </Screen>
  );
}
