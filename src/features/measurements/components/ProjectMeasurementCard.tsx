import { QueryFallback } from '../../../shared/components/QueryFallback';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { Card } from '../../../shared/ui/Card';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { useProjectMeasurement } from '../hooks/useProjectMeasurement';
import { useMeasurementText } from '../locales';
import { MeasurementLinkSheet } from './MeasurementLinkSheet';
import { MeasurementRow } from './MeasurementRow';

/** The measurement that the project's draft budget follows. Its designer can link a later one. */
export function ProjectMeasurementCard({
  project,
}: {
  project: Schemas['Project'];
}) {
  const t = useMeasurementText();
  const linkSheet = useDisclosure();
  const {
    query,
    linkedMeasurement,
    canLink,
    openMeasurement,
    linkMeasurement,
  } = useProjectMeasurement(project);
  const changeAction = {
    label: t(linkedMeasurement ? 'project.change' : 'project.link'),
    accessibilityLabel: t('project.linkTitle'),
    onPress: linkSheet.open,
  };

  return (
    <>
      <SectionLabel
        title={t('title')}
        action={canLink ? changeAction : undefined}
      />
      {!query.data && <QueryFallback query={query} />}
      {query.data && (
        <Card hasPadding={!linkedMeasurement}>
          {linkedMeasurement ? (
            <MeasurementRow
              measurement={linkedMeasurement}
              onPress={() => openMeasurement(linkedMeasurement)}
            />
          ) : (
            <Text color="muted-foreground">{t('project.none')}</Text>
          )}
        </Card>
      )}
      {linkSheet.props.isOpen && (
        <MeasurementLinkSheet
          customerId={project.customer.id}
          onSelect={linkMeasurement}
          onRetry={linkSheet.open}
          onClose={linkSheet.props.onClose}
        />
      )}
    </>
  );
}
