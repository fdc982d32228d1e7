import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { TimelineItem } from '../../../shared/ui/TimelineItem';
import type { Defect } from '../domain/inspections';
import { useInspectionText } from '../locales';

const EVENT_APPEARANCE = {
  found: { icon: TriangleAlert, tone: 'destructive' },
  fixed: { icon: Wrench, tone: 'warning' },
  reopened: { icon: RotateCcw, tone: 'destructive' },
  verified: { icon: Check, tone: 'success' },
  voided: { icon: Ban, tone: 'neutral' },
} as const;

/** Newest first. The current fix's photo is omitted, because the screen shows it above. */
export function DefectHistory({ defect }: { defect: Defect }) {
  const t = useInspectionText();
  const { formatDateTime } = useCompanyDates();
  return (
    <Card>
      {[...defect.events].reverse().map((event, index, events) => (
        <TimelineItem
          key={event.at}
          {...EVENT_APPEARANCE[event.kind]}
          title={t(`defect.events.${event.kind}`)}
          trailing={formatDateTime(event.at)}
          subtitle={joinDetails(
            event.actorName,
            event.kind === 'found' && defect.templateName,
          )}
          isLast={index === events.length - 1}
        >
          {event.comment ? <Text selectable>{event.comment}</Text> : null}
          {event.photo && event.photo.key !== defect.fixPhoto?.key && (
            <PhotoGallery photos={[event.photo]} />
          )}
        </TimelineItem>
      ))}
    </Card>
  );
}
