import clsx from 'clsx';
import { parseISO } from 'date-fns/parseISO';
import { Pressable, ScrollView, View } from 'react-native';
import { addDaysToDate } from '../../../shared/domain/dates';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Text } from '../../../shared/ui/Text';
import type { Visit } from '../domain/visits';
import { useCustomerText } from '../locales';

const DAY_COUNT = 14;
const MAX_DOT_COUNT = 3;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

interface Props {
  value: string;
  onChange: (date: string) => void;
  /** Each is a dot under its day. */
  visits: readonly Visit[];
}

/** Picks one of the next 14 days. */
export function DayStrip({ value, onChange, visits }: Props) {
  const t = useCustomerText();
  const { today, getDate, formatWeekdayDate } = useCompanyDates();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addDaysToDate(today, index),
  );

  function renderDay(date: string) {
    const isSelected = date === value;
    const day = parseISO(date);
    const dayVisits = visits.filter(visit => getDate(visit.at) === date);
    return (
      <Pressable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={joinDetails(
          formatWeekdayDate(date),
          dayVisits.length > 0 && t('visit.count', { count: dayVisits.length }),
        )}
        onPress={() => onChange(date)}
        className={clsx(
          'min-w-12 items-center rounded-control border px-1 py-2 active:opacity-70',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        <Text
          variant="caption"
          color={isSelected ? 'primary-foreground' : 'muted-foreground'}
        >
          {t(`weekdays.${WEEKDAYS[day.getDay()]}`)}
        </Text>
        <Text
          variant="heading"
          color={isSelected ? 'primary-foreground' : 'foreground'}
          isTabular
        >
          {day.getDate()}
        </Text>
        <View className="h-2 flex-row items-center gap-0.5">
          {dayVisits.slice(0, MAX_DOT_COUNT).map(({ id }) => (
            <View
              key={id}
              className={clsx(
                'h-1.5 w-1.5 rounded-full',
                isSelected ? 'bg-primary-foreground' : 'bg-teal',
              )}
            />
          ))}
        </View>
      </Pressable>
    );
  }

  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="radiogroup"
          aria-label={t('visit.days')}
          className="flex-row gap-2 px-5"
        >
          {dates.map(renderDay)}
        </View>
      </ScrollView>
    </View>
  );
}
