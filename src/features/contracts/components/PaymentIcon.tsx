import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { IconTile } from '../../../shared/ui/IconTile';
import type { PaymentSummary } from '../domain/types';

export function PaymentIcon({ payment }: { payment: PaymentSummary }) {
  const isRefund = payment.kind === 'refund';
  const tone = isRefund ? 'warning' : 'success';
  return (
    <IconTile
      icon={isRefund ? ArrowUpRight : ArrowDownLeft}
      tone={payment.voidedAt ? 'neutral' : tone}
    />
  );
}
