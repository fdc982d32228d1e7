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
  const menu = useDisclosure();
  const { query, linked, canLink, openMeasurement, linkMeasurement } =
    useProjectMeasurement(project);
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
      {menu.props.isOpen && (
        <MeasurementLinkSheet
          customerId={project.customer.id}
          onSelect={linkMeasurement}
          onClose={menu.props.onClose}
        />
      )}
    </>
  );
}
