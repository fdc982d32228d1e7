import { View } from 'react-native';
import { QueryContent } from '../../../shared/components/QueryContent';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { DateField } from '../../../shared/ui/DateField';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ReportSections } from '../components/ReportSections';
import { PERIOD_PRESETS } from '../domain/periods';
import { useReports } from '../hooks/useReports';
import { useReportText } from '../locales';

const PRESET_OPTIONS = [...PERIOD_PRESETS, 'custom'] as const;

export function ReportsScreen() {
  const t = useReportText();
  const { formatDateRange } = useCompanyDates();
  const { query, preset, selectPreset, period, setPeriod, openRecords } =
    useReports();

  return (
    <Screen
      header={
        <>
          <StackHeader
            title={t('title')}
            subtitle={formatDateRange(period.startDate, period.endDate)}
          />
          <View className="px-5 pb-1">
            <FilterChips
              options={PRESET_OPTIONS.map(value => ({
                value,
                label: t(`periods.${value}`),
              }))}
              value={preset}
              onChange={selectPreset}
            />
          </View>
        </>
      }
      onRefresh={() => query.refetch()}
    >
      {preset === 'custom' && (
        <View className="flex-row flex-wrap gap-3">
          <DateField
            label={t('startDate')}
            value={period.startDate}
            maxDate={period.endDate}
            onChange={date =>
              setPeriod({ ...period, startDate: date ?? period.startDate })
            }
            className="min-w-40 flex-1"
          />
          <DateField
            label={t('endDate')}
            value={period.endDate}
            minDate={period.startDate}
            onChange={date =>
              setPeriod({ ...period, endDate: date ?? period.endDate })
            }
            className="min-w-40 flex-1"
          />
        </View>
      )}
      <QueryContent query={query} skeleton="cards" isCompact={false}>
        {summary => (
          <ReportSections summary={summary} openRecords={openRecords} />
        )}
      </QueryContent>
    </Screen>
  );
}
