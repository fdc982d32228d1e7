import { useNavigation } from '@react-navigation/native';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import {
  isConstructionFinished,
  type Project,
} from '../../../shared/domain/projects';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { useProgressText } from '../locales';

/** Opens the overview, which has the handover. Renders nothing until every stage is done. */
export function HandoverRow({ project }: { project: Project }) {
  const t = useProgressText();
  const navigation = useNavigation();
  if (!isConstructionFinished(project)) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...RECORD_APPEARANCE.handover} />}
        title={t('handover')}
        onPress={() =>
          navigation.navigate('ProjectDetail', {
            projectId: project.id,
            section: 'overview',
          })
        }
      />
    </RowGroup>
  );
}
