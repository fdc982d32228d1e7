import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Tags from 'lucide-react-native/icons/tags';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useWorkbenchText } from '../locales';

const STEPS = [
  { name: 'lead', route: 'CustomerForm', icon: UserPlus, tone: 'info' },
  { name: 'team', route: 'Staff', icon: Users, tone: 'teal' },
  { name: 'prices', route: 'PriceList', icon: Tags, tone: 'violet' },
  {
    name: 'documents',
    route: 'DocumentSettings',
    icon: FileText,
    tone: 'success',
  },
] as const;

/** Suggestions for the admin of a company that has no project yet. */
export function FirstSteps() {
  const t = useWorkbenchText();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel title={t('firstSteps.title')} />
      <RowGroup>
        {STEPS.map(({ name, route, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`firstSteps.${name}.title`)}
            subtitle={t(`firstSteps.${name}.hint`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </>
  );
}
