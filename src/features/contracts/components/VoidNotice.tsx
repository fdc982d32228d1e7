import Ban from 'lucide-react-native/icons/ban';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Notice } from '../../../shared/ui/Notice';
import type { Payment } from '../domain/types';
import { useContractText } from '../locales';

/** Renders nothing unless `record` is voided. */
export function VoidNotice({
  record,
}: {
  record: Pick<Payment, 'voidedAt' | 'voidReason'>;
}) {
  const t = useContractText();
  const { formatDate } = useCompanyDates();
  return (
    record.voidedAt && (
      <Notice
        tone="destructive"
        icon={Ban}
        title={t('voiding.voidedOn', { date: formatDate(record.voidedAt) })}
        message={record.voidReason}
      />
    )
  );
}
