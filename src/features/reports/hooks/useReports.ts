import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import type { ReportFilter } from '../../../shared/navigation/routes/reports';
import {
  getPresetPeriod,
  type Period,
  type PeriodPreset,
} from '../domain/periods';

/** Opens the records of a figure. `subject` names the source or person in `filter`. */
export type OpenRecords = (
  filter: Omit<ReportFilter, keyof Period>,
  subject?: string,
) => void;

const DEFAULT_PRESET = 'sixMonths';

export function useReports() {
  const navigation = useNavigation();
  const { today } = useCompanyDates();
  const [preset, setPreset] = useState<PeriodPreset | 'custom'>(DEFAULT_PRESET);
  const [period, setPeriod] = useState(() =>
    getPresetPeriod(DEFAULT_PRESET, today),
  );
  const query = useQuery(createQuery('/reports/summary', { query: period }));

  function selectPreset(nextPreset: PeriodPreset | 'custom') {
    setPreset(nextPreset);
    if (nextPreset !== 'custom') {
      setPeriod(getPresetPeriod(nextPreset, today));
    }
  }

  const openRecords: OpenRecords = (filter, subject) =>
    navigation.navigate('ReportRecords', {
      filter: { ...filter, ...period },
      subject,
    });

  return { query, preset, selectPreset, period, setPeriod, openRecords };
}
