import Ban from 'lucide-react-native/icons/ban';
import { useCompanyDates } from '../hooks/useCompanyDates';
import type { Schemas } from '../infrastructure/api/types';
import { Notice } from '../ui/Notice';
import { useMoneyText } from './locales';

/** Renders nothing unless `record` is voided. */
export function VoidNotice({
  record,
}: {
  record: Pick<Schemas['Payment'], 'voidedAt' | 'voidReason'>;
}) {
  const t = useMoneyText();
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
