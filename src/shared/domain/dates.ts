import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A date is a `yyyy-MM-dd` string, a time is `HH:mm`, and an instant is ISO 8601 with an offset.

export function getLocalDate(instant: string | Date, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function getLocalTime(instant: string | Date, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

export function createInstant(
  date: string,
  time: string,
  timeZone: string,
): string {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

export function addDaysToDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
