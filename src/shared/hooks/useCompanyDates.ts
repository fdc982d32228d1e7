import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { countDaysBetween, getLocalDate, getLocalTime } from '../domain/dates';
import { useLanguage } from '../infrastructure/i18n/i18n';
import { useMembership } from '../infrastructure/session/useSession';
import { useCommonText } from '../locales';

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Returns today's date and date formatters, in the company's time zone and the user's language. */
export function useCompanyDates() {
  const t = useCommonText();
  const locale = useLanguage() === 'zh' ? zhCN : enGB;
  const { timeZone } = useMembership().company;
  const today = getLocalDate(new Date(), timeZone);

  return useMemo(() => {
    /** Accepts a date or an instant. */
    function getDate(value: string): string {
      return value.includes('T') ? getLocalDate(value, timeZone) : value;
    }

    /** `9 Jan`, with the year if it is not the current one. */
    function formatDate(value: string): string {
      const date = getDate(value);
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      const pattern = t(
        isThisYear ? 'datePatterns.thisYear' : 'datePatterns.otherYear',
      );
      return format(parseISO(date), pattern, { locale });
    }

    /** `Yesterday`, `Today`, `Tomorrow` or the date. */
    function formatRelativeDate(value: string): string {
      const key =
        RELATIVE_DAY_KEYS[countDaysBetween(today, getDate(value)) + 1];
      return key ? t(key) : formatDate(value);
    }

    function formatTime(instant: string): string {
      return getLocalTime(instant, timeZone);
    }

    return {
      timeZone,
      today,
      getDate,
      formatDate,
      formatRelativeDate,
      formatTime,
      formatDateTime: (instant: string) =>
        `${formatRelativeDate(instant)} ${formatTime(instant)}`,
      formatDateRange: (start: string, end: string) =>
        start === end
          ? formatDate(start)
          : `${formatDate(start)} – ${formatDate(end)}`,
      formatWeekdayDate: (value: string) =>
        format(parseISO(getDate(value)), t('datePatterns.weekday'), { locale }),
    };
  }, [locale, t, timeZone, today]);
}
