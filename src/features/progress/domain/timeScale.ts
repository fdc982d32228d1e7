import { addDaysToDate, countDaysBetween } from '../../../shared/domain/dates';
import type { Stage } from './stage';

const TICK_COUNT = 4;
/** A tick further right has no room for its label. */
const MAX_TICK_POSITION = 80;

type StageDates = Pick<
  Stage,
  `${'original' | 'planned' | 'forecast'}${'Start' | 'End'}`
>;

/** Positions on the chart's horizontal axis are percentages of its width. */
export interface TimeScale {
  /** Both dates are included. */
  getSpan: (
    startDate: string,
    endDate: string,
  ) => { left: number; width: number };
  /** The middle of `date`, or null if it is outside the scale. */
  getPosition: (date: string) => number | null;
  ticks: { date: string; left: number }[];
}

/** Returns a scale that covers every original, planned, actual and forecast date of `stages`. */
export function createTimeScale(stages: readonly StageDates[]): TimeScale {
  const dates = stages
    .flatMap(stage => [
      stage.originalStart ?? stage.plannedStart,
      stage.originalEnd ?? stage.plannedEnd,
      stage.plannedStart,
      stage.plannedEnd,
      stage.forecastStart,
      stage.forecastEnd,
    ])
    .sort();
  const firstDate = dates[0];
  const dayCount = countDaysBetween(firstDate, dates[dates.length - 1]) + 1;
  const convertToPercent = (days: number) => (days * 100) / dayCount;
  const tickInterval = Math.ceil(dayCount / TICK_COUNT);

  return {
    getSpan: (startDate, endDate) => ({
      left: convertToPercent(countDaysBetween(firstDate, startDate)),
      width: convertToPercent(countDaysBetween(startDate, endDate) + 1),
    }),
    getPosition(date) {
      const dayIndex = countDaysBetween(firstDate, date);
      return dayIndex >= 0 && dayIndex < dayCount
        ? convertToPercent(dayIndex + 0.5)
        : null;
    },
    ticks: Array.from({ length: TICK_COUNT }, (_value, index) => ({
      date: addDaysToDate(firstDate, index * tickInterval),
      left: convertToPercent(index * tickInterval),
    })).filter(tick => tick.left <= MAX_TICK_POSITION),
  };
}
