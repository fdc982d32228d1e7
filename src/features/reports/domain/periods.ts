import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate } from '../../../shared/domain/dates';

/** Includes both ends. */
export interface Period {
  startDate: string;
  endDate: string;
}

export const PERIOD_PRESETS = [
  'sixMonths',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthStart(date: string, monthOffset: number): string {
  return lightFormat(addMonths(parseISO(date), monthOffset), 'yyyy-MM-01');
}

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  switch (preset) {
    case 'thisMonth':
      return { startDate: getMonthStart(today, 0), endDate: today };
    case 'lastMonth':
      return {
        startDate: getMonthStart(today, -1),
        endDate: addDaysToDate(getMonthStart(today, 0), -1),
      };
    case 'sixMonths':
      return { startDate: getMonthStart(today, -5), endDate: today };
    case 'thisYear':
      return { startDate: `${today.slice(0, 4)}-01-01`, endDate: today };
  }
}
