import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { sumDecimals } from '../../../shared/domain/decimals';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCommonText } from '../../../shared/locales';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { useToast } from '../../../shared/ui/useToast';
import type { InstalmentSchedule, ScheduleItem } from '../domain/types';

const MAX_ITEM_COUNT = 12;

export function useScheduleForm(schedule: InstalmentSchedule) {
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const showToast = useToast();
  const showError = useErrorToast();
  const [initialItems] = useState(schedule.items);
  const [items, setItems] = useState(initialItems);
  const sendEdit = useBaseVersion(schedule);
  const { allowLeave } = useDiscardGuard(items !== initialItems);
  const percentageSum = sumDecimals(items.map(item => item.percentage));

  /** Returns the item at `index`, or past the end a new one with the remaining percentage. */
  function getItem(index: number): ScheduleItem {
    const remainder = percentageSum.neg().plus(100);
    return (
      items[index] ?? {
        name: '',
        percentage: remainder.gt(0) ? remainder.toFixed() : '',
        trigger: 'stage_completion',
        daysAfterSigning: 0,
        stageName: '',
      }
    );
  }

  async function saveSchedule() {
    try {
      await sendEdit(schedule, { items }, body =>
        write(['instalment_schedule'], api =>
          api.PATCH('/instalment-schedule', { body }),
        ),
      );
      showToast({ message: tCommon('saved'), tone: 'success' });
      allowLeave();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return {
    items,
    percentageSum,
    canAddItem: items.length < MAX_ITEM_COUNT,
    getItem,
    setItem: (index: number, item: ScheduleItem) =>
      setItems([...items.slice(0, index), item, ...items.slice(index + 1)]),
    removeItem: (index: number) =>
      setItems(items.filter((_, otherIndex) => otherIndex !== index)),
    saveSchedule,
  };
}
