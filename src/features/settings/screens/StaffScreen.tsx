import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { SectionTabs } from '../../../shared/ui/SectionTabs';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { InviteCodeSheet } from '../components/InviteCodeSheet';
import { InviteCreationSheet } from '../components/InviteCreationSheet';
import { InviteList } from '../components/InviteList';
import { StaffList } from '../components/StaffList';
import type { Invite } from '../domain/staff';
import { useSettingsText } from '../locales';

const TABS = ['active', 'invites', 'inactive'] as const;

export function StaffScreen() {
  const t = useSettingsText();
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');
  const [isInviting, setIsInviting] = useState(false);
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);

  function showNewInvite(invite: Invite) {
    setIsInviting(false);
    setTab('invites');
    setOpenInvite(invite);
  }

  return (
    <Screen
      body="list"
      header={
        <>
          <StackHeader title={t('links.Staff')} />
          <SectionTabs
            options={TABS.map(value => ({
              value,
              label: t(`staff.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      footer={
        <FooterBar>
          <Button
            icon={UserPlus}
            label={t('invites.invite')}
            onPress={() => setIsInviting(true)}
          />
        </FooterBar>
      }
    >
      {tab === 'invites' ? (
        <InviteList onOpen={setOpenInvite} />
      ) : (
        <StaffList key={tab} isActive={tab === 'active'} />
      )}
      {isInviting && (
        <InviteCreationSheet
          onCreated={showNewInvite}
          onClose={() => setIsInviting(false)}
        />
      )}
      {openInvite && (
        <InviteCodeSheet
          invite={openInvite}
          onClose={() => setOpenInvite(null)}
        />
      )}
    </Screen>
  );
}
