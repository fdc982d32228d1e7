import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import type { Project } from '../../../shared/domain/projects';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useProjectText } from '../locales';
import { ProjectPeople } from './ProjectPeople';
import { ProjectStatusCard } from './ProjectStatusCard';

interface Props {
  project: Project;
  /** Other features' cards, shown under the project's status. */
  leadingCards?: ReactNode;
  /** Other features' cards, shown under the team. */
  trailingCards?: ReactNode;
}

export function OverviewSection({
  project,
  leadingCards,
  trailingCards,
}: Props) {
  const t = useProjectText();
  const navigation = useNavigation();
  const projectId = project.id;
  return (
    <>
      <ProjectStatusCard project={project} />
      {leadingCards}
      <ProjectPeople project={project} />
      {trailingCards}
      <SectionLabel title={t('detail.records')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Images} tone="teal" />}
          title={t('detail.album')}
          subtitle={t('detail.albumDescription')}
          onPress={() => navigation.navigate('ProjectAlbum', { projectId })}
        />
        <ListRow
          leading={<IconTile icon={History} tone="neutral" />}
          title={t('detail.history')}
          subtitle={t('detail.historyDescription')}
          onPress={() => navigation.navigate('History', { projectId })}
        />
      </RowGroup>
    </>
  );
}
