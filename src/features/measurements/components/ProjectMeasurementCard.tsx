import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { QueryFallback } from '../../../shared/components/QueryFallback';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { Card } from '../../../shared/ui/Card';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { useMeasurementStart } from '../hooks/useMeasurementStart';
import { useMeasurementSummary } from '../hooks/useMeasurementSummary';
import { useProjectMeasurement } from '../hooks/useProjectMeasurement';
import { useMeasurementText } from '../locales';
import { MeasurementRow } from './MeasurementRow';

/** The measurement that the project's draft budget follows. Its designer can link a later one. */
export function ProjectMeasurementCard({
  project,
}: {
  project: Schemas['Project'];
}) {
  const t = useMeasurementText();
  const { formatDateTime } = useCompanyDates();
  const summarizeRooms = useMeasurementSummary();
  const menu = useDisclosure();
  const {
    query,
    linked,
    candidates,
    canLink,
    openMeasurement,
    linkMeasurement,
  } = useProjectMeasurement(project);
  const { canMeasure, startMeasurement } = useMeasurementStart(
    project.customer.id,
  );
  const changeAction = {
    label: t(linked ? 'project.change' : 'project.link'),
    accessibilityLabel: t('project.linkTitle'),
    onPress: menu.open,
  };

  return (
    <>
      <SectionLabel
        title={t('title')}
        action={canLink ? changeAction : undefined}
      />
      {!query.data && <QueryFallback query={query} />}
      {query.data && (
        <Card hasPadding={!linked}>
          {linked ? (
            <MeasurementRow
              measurement={linked}
              onPress={() => openMeasurement(linked)}
            />
          ) : (
            <Text color="muted-foreground">{t('project.none')}</Text>
          )}
        </Card>
      )}
      <ActionSheet
        {...menu.props}
        title={t('project.linkTitle')}
        actions={[
          ...candidates.map(measurement => ({
            icon: Link,
            label: joinDetails(
              formatDateTime(measurement.createdAt),
              summarizeRooms(measurement.rooms),
            ),
            description: measurement.serverRecord?.author.displayName,
            onPress: () => linkMeasurement(measurement.id),
          })),
          canMeasure && {
            icon: Plus,
            label: t('section.add'),
            description: t('project.measureHint'),
            onPress: startMeasurement,
          },
        ]}
      />
    </>
  );
}
