import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { RECORD_APPEARANCE } from '../components/recordAppearance';
import type { Schemas } from '../infrastructure/api/types';
import { useCommonText } from '../locales';
import { getProjectQuery } from '../queries/projects';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { ProjectCustomerRow } from './ProjectCustomerRow';
import { useRepairText } from './repairText';

interface Props {
  project: Schemas['ProjectReference'];
}

/** Links to the project of a record and, once the project has loaded, to its customer. */
export function SiteSection({
  project: { id: projectId, name, stage },
}: Props) {
  const t = useRepairText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const { data: project } = useQuery(getProjectQuery(projectId));
  return (
    <>
      <SectionLabel title={t('site')} />
      <RowGroup>
        <ListRow
          leading={<IconTile {...RECORD_APPEARANCE.project} />}
          title={name}
          subtitle={tCommon(`projectStages.${stage}`)}
          onPress={() => navigation.navigate('ProjectDetail', { projectId })}
        />
        {project && <ProjectCustomerRow project={project} />}
      </RowGroup>
    </>
  );
}
