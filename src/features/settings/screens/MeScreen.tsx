import LogOut from 'lucide-react-native/icons/log-out';
import { NotificationBell } from '../../../shared/components/NotificationBell';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { Button } from '../../../shared/ui/Button';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { TabHeader } from '../../../shared/ui/TabHeader';
import { CompanyLinks } from '../components/CompanyLinks';
import { OwnProfileCard } from '../components/OwnProfileCard';
import { PreferenceRows } from '../components/PreferenceRows';
import { useSignOut } from '../hooks/useSignOut';
import { useSettingsText } from '../locales';

export function MeScreen() {
  const t = useSettingsText();
  const { company } = useMembership();
  const signOut = useSignOut();
  return (
    <Screen
      header={
        <TabHeader
          title={t('me.title')}
          subtitle={company.name}
          trailing={<NotificationBell />}
        />
      }
    >
      <OwnProfileCard />
      <CompanyLinks />
      <SectionLabel title={t('sections.personal')} />
      <PreferenceRows />
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('me.signOut')}
        onPress={signOut}
      />
    </Screen>
  );
}
