import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { TimelineItem } from '../../../shared/ui/TimelineItem';
import type { Ticket } from '../domain/tickets';
import { useHandoverText } from '../locales';

/** The latest repair, then the report. */
export function TicketHistory({ ticket }: { ticket: Ticket }) {
  const t = useHandoverText();
  const { formatRelativeDate } = useCompanyDates();
  return (
    <Card>
      {ticket.resolvedAt !== null && (
        <TimelineItem
          icon={Wrench}
          tone={ticket.state === 'open' ? 'neutral' : 'success'}
          title={t(
            ticket.state === 'open' ? 'ticket.previousRepair' : 'ticket.repair',
          )}
          trailing={formatRelativeDate(ticket.resolvedAt)}
        >
          <Text selectable>{ticket.resolutionNote}</Text>
          <PhotoGallery photos={ticket.resolutionPhotos} />
        </TimelineItem>
      )}
      <TimelineItem
        icon={TriangleAlert}
        tone="warning"
        title={t('ticket.reported')}
        trailing={formatRelativeDate(ticket.reportedOn)}
        subtitle={ticket.author.displayName}
        isLast
      />
    </Card>
  );
}
