import { useNavigation } from '@react-navigation/native';
import { RECORD_APPEARANCE } from '../components/recordAppearance';
import type { Schemas } from '../infrastructure/api/types';
import { useCommonText } from '../locales';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** A card that opens the project of a record. */
export function ProjectLinkRow({
  project,
}: {
  project: Schemas['ProjectReference'];
}) {
  const t = useCommonText();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...RECORD_APPEARANCE.project} />}
        title={project.name}
        subtitle={t(`projectStages.${project.stage}`)}
        onPress={() =>
          navigation.navigate('ProjectDetail', { projectId: project.id })
        }
      />
    </RowGroup>
  );
}
