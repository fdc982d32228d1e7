import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import {
  isProjectActionAvailable,
  type Project,
} from '../../../shared/domain/projects';
import { useCommonText } from '../../../shared/locales';
import { ProjectCustomerRow } from '../../../shared/repairs/ProjectCustomerRow';
import { Avatar } from '../../../shared/ui/Avatar';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useProjectText } from '../locales';

/** The customer and the team. */
export function ProjectPeople({ project }: { project: Project }) {
  const t = useProjectText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const projectId = project.id;
  const editAction = {
    label: tCommon('edit'),
    accessibilityLabel: t('detail.editTeam'),
    onPress: () => navigation.navigate('ProjectForm', { projectId }),
  };

  return (
    <>
      <SectionLabel title={t('detail.customer')} />
      <RowGroup>
        <ProjectCustomerRow project={project} />
      </RowGroup>
      <SectionLabel
        title={t('detail.team')}
        action={
          isProjectActionAvailable(project, 'edit') ? editAction : undefined
        }
      />
      <RowGroup>
        <MemberRow
          member={project.designer}
          position={tCommon('roles.designer')}
        />
        <MemberRow member={project.pm} position={tCommon('roles.pm')} />
        <MemberRow member={project.owner} position={t('detail.owner')} />
      </RowGroup>
    </>
  );
}

function MemberRow({
  member,
  position,
}: {
  member: Project['pm'];
  position: string;
}) {
  const t = useProjectText();
  if (member) {
    return (
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={position}
      />
    );
  }
  return (
    <ListRow
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-full bg-muted">
          <Icon icon={UserRound} color="muted-foreground" />
        </View>
      }
      title={t('detail.unassigned')}
      titleColor="muted-foreground"
      subtitle={position}
    />
  );
}
