import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Phone from 'lucide-react-native/icons/phone';
import UserX from 'lucide-react-native/icons/user-x';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useCallPhone } from '../../../shared/hooks/useCallPhone';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { ProfileCard } from '../components/ProfileCard';
import { RolesField } from '../components/RolesField';
import {
  getAssignmentsQuery,
  getUserQuery,
  hasOpenWork,
  type User,
} from '../domain/staff';
import { useStaffMember } from '../hooks/useStaffMember';
import { useSettingsText } from '../locales';

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>) {
  const t = useSettingsText();
  const query = useQuery(getUserQuery(route.params.userId));
  return (
    <QueryScreen query={query} title={t('staff.member')}>
      {user => <StaffMember user={user} />}
    </QueryScreen>
  );
}

function StaffMember({ user }: { user: User }) {
  const t = useSettingsText();
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const member = useStaffMember(user);
  const { id: userId, active, displayName: name } = user;
  const isOwnProfile = useMembership().user.id === userId;
  const countsQuery = useQuery({
    ...getAssignmentsQuery(userId),
    enabled: !active,
  });
  const openOffboarding = () =>
    navigation.navigate('StaffOffboarding', { userId });

  return (
    <Screen
      header={
        <StackHeader
          title={t('staff.member')}
          trailing={
            !active && (
              <StatusBadge label={t('staff.deactivated')} tone="neutral" />
            )
          }
        />
      }
      footer={
        <FooterBar>
          {active ? (
            <Button
              label={t('staff.saveRoles')}
              isDisabled={!member.canSave}
              onPress={member.saveRoles}
            />
          ) : (
            <Button
              label={t('staff.reactivate')}
              onPress={member.reactivateUser}
            />
          )}
        </FooterBar>
      }
    >
      <ProfileCard
        user={user}
        hasRoleBadges={!active}
        action={
          !isOwnProfile && (
            <IconButton
              icon={Phone}
              variant="tinted"
              label={t('staff.call', { name })}
              onPress={() => callPhone(user.phone)}
            />
          )
        }
      />
      {active ? (
        <>
          <SectionLabel title={t('staff.roles')} />
          <RolesField
            roles={member.roles}
            onChange={member.setRoles}
            error={member.rolesError}
          />
          <RowGroup>
            <ListRow
              title={t('staff.deactivate')}
              titleColor="destructive"
              subtitle={t('staff.deactivateHint')}
              leading={<IconTile icon={UserX} tone="destructive" />}
              onPress={openOffboarding}
            />
          </RowGroup>
        </>
      ) : (
        <>
          <Notice
            tone="neutral"
            message={t('staff.inactiveNotice', { name })}
          />
          {hasOpenWork(countsQuery.data) && (
            <RowGroup>
              <ListRow
                title={t('staff.reassign')}
                leading={<IconTile icon={ArrowRightLeft} tone="info" />}
                onPress={openOffboarding}
              />
            </RowGroup>
          )}
        </>
      )}
    </Screen>
  );
}
