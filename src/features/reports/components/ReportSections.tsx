import type { Schemas } from '../../../shared/infrastructure/api/types';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { OpenRecords } from '../hooks/useReports';
import { useReportText } from '../locales';
import { FunnelSection } from './FunnelSection';
import { ManagerSection } from './ManagerSection';
import { MarginSection } from './MarginSection';
import { MoneySection } from './MoneySection';

interface Props {
  summary: Schemas['ReportSummary'];
  openRecords: OpenRecords;
}

export function ReportSections({ summary, openRecords }: Props) {
  const t = useReportText();
  const { funnel, signed, received, overdue, margin, managers } = summary;
  const recordCount =
    funnel.total.leads +
    signed.count +
    received.count +
    overdue.count +
    managers.length;
  if (recordCount === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('nothingInPeriod')}
        message={t('emptyMessage')}
      />
    );
  }
  return (
    <>
      <MoneySection summary={summary} openRecords={openRecords} />
      <FunnelSection funnel={funnel} openRecords={openRecords} />
      <MarginSection margin={margin} openRecords={openRecords} />
      <ManagerSection managers={managers} openRecords={openRecords} />
    </>
  );
}
