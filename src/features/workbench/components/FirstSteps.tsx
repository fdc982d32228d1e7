import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Tags from 'lucide-react-native/icons/tags';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { getCustomersQuery } from '../../../shared/queries/customers';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useWorkbenchText } from '../locales';

const SETUP_STEPS = [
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
  const latestCustomer = useInfiniteQuery(getCustomersQuery({ limit: 1 }))
    .data?.[0];
  return (
    <>
      <SectionLabel title={t('firstSteps.title')} />
      <RowGroup>
        {latestCustomer ? (
          <ListRow
            title={t('firstSteps.project.title')}
            subtitle={t('firstSteps.project.hint', {
              name: latestCustomer.name,
            })}
            leading={<IconTile {...RECORD_APPEARANCE.project} />}
            onPress={() =>
              navigation.navigate('CustomerDetail', {
                customerId: latestCustomer.id,
              })
            }
          />
        ) : (
          <ListRow
            title={t('firstSteps.lead.title')}
            subtitle={t('firstSteps.lead.hint')}
            leading={<IconTile icon={UserPlus} />}
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )}
        {SETUP_STEPS.map(({ name, route, icon, tone }) => (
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
