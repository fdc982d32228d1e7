import type { Schemas } from '../../../shared/infrastructure/api/types';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type { OpenRecords } from '../hooks/useReports';
import { useReportText } from '../locales';
import { MonthChart } from './MonthChart';
import { TotalCard } from './TotalCard';

interface Props {
  summary: Schemas['ReportSummary'];
  openRecords: OpenRecords;
}

export function MoneySection({
  summary: { signed, received, overdue },
  openRecords,
}: Props) {
  const t = useReportText();
  const hasChart = signed.months.length > 1;
  return (
    <>
      <SectionLabel title={t('money')} />
      <TotalCard
        label={t('metrics.signed_value')}
        amount={signed.amount}
        caption={t('contractCount', { count: signed.count })}
        onPress={
          signed.count > 0
            ? () => openRecords({ metric: 'signed_value' })
            : undefined
        }
      >
        {hasChart && signed.count > 0 && (
          <MonthChart months={signed.months} color="chart-blue" />
        )}
      </TotalCard>
      <TotalCard
        label={t('metrics.received')}
        amount={received.amount}
        caption={t('paymentCount', { count: received.count })}
        onPress={
          received.count > 0
            ? () => openRecords({ metric: 'received' })
            : undefined
        }
      >
        {hasChart && received.count > 0 && (
          <MonthChart months={received.months} color="chart-green" />
        )}
      </TotalCard>
      <TotalCard
        label={t('metrics.overdue')}
        amount={overdue.amount}
        caption={t('overdueCount', { count: overdue.count })}
        color={overdue.count > 0 ? 'destructive' : undefined}
        onPress={
          overdue.count > 0
            ? () => openRecords({ metric: 'overdue' })
            : undefined
        }
      />
    </>
  );
}
