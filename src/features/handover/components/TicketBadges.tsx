import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { View } from 'react-native';
import { DueDateBadge } from '../../../shared/repairs/DueDateBadge';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import type { Ticket } from '../domain/tickets';
import { useHandoverText } from '../locales';

/** The due date or resolved state, and whether the warranty covers the repair. */
export function TicketBadges({ ticket }: { ticket: Ticket }) {
  const t = useHandoverText();
  const isCovered = ticket.isUnderWarranty;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {ticket.state === 'open' ? (
        <DueDateBadge dueDate={ticket.dueDate} />
      ) : (
        <StatusBadge tone="success" label={t('ticket.resolved')} />
      )}
      <StatusBadge
        icon={isCovered ? ShieldCheck : ShieldOff}
        tone={isCovered ? 'teal' : 'warning'}
        label={t(isCovered ? 'ticket.underWarranty' : 'ticket.outOfWarranty')}
      />
    </View>
  );
}
