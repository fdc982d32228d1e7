import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { joinDetails } from '../../../shared/domain/text';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { useCustomerMeasurements } from '../hooks/useCustomerMeasurements';
import { useMeasurementStart } from '../hooks/useMeasurementStart';
import { useRoomSummarizer } from '../hooks/useRoomSummarizer';
import { useMeasurementText } from '../locales';

interface Props {
  customerId: string;
  onSelect: (measurementId: string) => unknown;
  /** Opens the sheet again, which repeats the failed request. */
  onRetry: () => void;
  onClose: () => void;
}

/** Offers the customer's submitted measurements that have no project. Mount it to open it. */
export function MeasurementLinkSheet({
  customerId,
  onSelect,
  onRetry,
  onClose,
}: Props) {
  const t = useMeasurementText();
  const { formatDateTime } = useCompanyDates();
  const summarizeRooms = useRoomSummarizer();
  const { query, measurements } = useCustomerMeasurements(customerId);
  const { canMeasure, isLoading, startMeasurement } =
    useMeasurementStart(customerId);
  const candidates = measurements.filter(
    ({ serverRecord }) => serverRecord?.submittedAt && !serverRecord.projectId,
  );
  return (
    <ActionSheet
      isOpen
      isLoading={query.isLoading || isLoading}
      onClose={onClose}
      title={t('project.linkTitle')}
      actions={[
        query.isLoadingError && {
          icon: RotateCw,
          label: t('project.reload'),
          description: getErrorMessage(query.error),
          onPress: onRetry,
        },
        ...candidates.map(measurement => ({
          icon: Link,
          label: joinDetails(
            formatDateTime(measurement.createdAt),
            summarizeRooms(measurement.rooms),
          ),
          description: measurement.serverRecord?.author.displayName,
          onPress: () => onSelect(measurement.id),
        })),
        canMeasure && {
          icon: Plus,
          label: t('section.add'),
          description: t('project.measureHint'),
          onPress: startMeasurement,
        },
      ]}
    />
  );
}
