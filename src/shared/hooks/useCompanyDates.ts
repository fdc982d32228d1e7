import { focusManager } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useSyncExternalStore } from 'react';
import { countDaysBetween, getLocalDate, getLocalTime } from '../domain/dates';
import { useLanguage } from '../infrastructure/i18n/i18n';
import { useMembership } from '../infrastructure/session/useSession';
import { useCommonText } from '../locales';
import type { en } from '../locales/en';

const MAX_DAYS_WITHOUT_YEAR = 150;
const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Returns today's date and date formatters, in the company's time zone and the user's language. */
export function useCompanyDates() {
  const t = useCommonText();
  const locale = useLanguage() === 'zh' ? zhCN : enGB;
  const { timeZone } = useMembership().company;
  // A memoized row renders again when the app returns to the foreground on a later day.
  const today = useSyncExternalStore(focusManager.subscribe, () =>
    getLocalDate(new Date(), timeZone),
  );

  return useMemo(() => {
    /** Accepts a date or an instant. */
    function getDate(value: string): string {
      return value.includes('T') ? getLocalDate(value, timeZone) : value;
    }

    function formatWithPattern(
      value: string,
      pattern: keyof (typeof en)['datePatterns'],
    ): string {
      return format(parseISO(getDate(value)), t(`datePatterns.${pattern}`), {
        locale,
      });
    }

    function isNearToday(value: string): boolean {
      return (
        Math.abs(countDaysBetween(today, getDate(value))) <=
        MAX_DAYS_WITHOUT_YEAR
      );
    }

    /** `9 Jan`, with the year if the date is months away. */
    function formatDate(value: string): string {
      return formatWithPattern(
        value,
        isNearToday(value) ? 'withoutYear' : 'withYear',
      );
    }

    /** `5 – 11 Dec` or `27 Dec – 2 Jan`. */
    function formatDateRange(start: string, end: string): string {
      if (start === end) {
        return formatDate(start);
      }
      if (!isNearToday(start) || !isNearToday(end)) {
        return `${formatWithPattern(start, 'withYear')} – ${formatWithPattern(
          end,
          'withYear',
        )}`;
      }
      return getDate(start).slice(0, 7) === getDate(end).slice(0, 7)
        ? `${formatWithPattern(start, 'rangeStart')} – ${formatWithPattern(
            end,
            'rangeEnd',
          )}`
        : `${formatDate(start)} – ${formatDate(end)}`;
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
      formatDateRange,
      formatWeekdayDate: (value: string) => formatWithPattern(value, 'weekday'),
    };
  }, [locale, t, timeZone, today]);
}
