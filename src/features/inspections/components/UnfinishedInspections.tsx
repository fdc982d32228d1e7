import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { isAnswerComplete } from '../domain/checklist';
import { useStoredDrafts } from '../hooks/useStoredDrafts';
import { useInspectionText } from '../locales';

interface Props {
  projects: readonly { id: string; name: string }[];
}

/** The drafts of `projects` on this phone. Renders nothing without any. */
export function UnfinishedInspections({ projects }: Props) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const drafts = useStoredDrafts(projects.map(project => project.id));
  if (drafts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('list.unfinished')} />
      <RowGroup>
        {drafts.map(({ projectId, templateName, answers }) => (
          <ListRow
            key={projectId}
            leading={<IconTile icon={ClipboardPen} />}
            title={templateName}
            subtitle={projects.find(({ id }) => id === projectId)?.name}
            trailing={t('form.progress', {
              completeCount: answers.filter(isAnswerComplete).length,
              itemCount: answers.length,
            })}
            hasChevron
            onPress={() => navigation.navigate('InspectionForm', { projectId })}
          />
        ))}
      </RowGroup>
    </>
  );
}
