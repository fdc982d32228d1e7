import { useQuery } from '@tanstack/react-query';
import { QueryContent } from '../../../shared/components/QueryContent';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getActiveUsersQuery } from '../../../shared/queries/staff';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ReplacementCards } from '../components/ReplacementCards';
import {
  getAssignmentsQuery,
  getUserQuery,
  hasOpenWork,
  type User,
} from '../domain/staff';
import { useOffboarding } from '../hooks/useOffboarding';
import { useSettingsText } from '../locales';

export function OffboardingScreen({ route }: ScreenProps<'StaffOffboarding'>) {
  const t = useSettingsText();
  const query = useQuery(getUserQuery(route.params.userId));
  return (
    <QueryScreen query={query} title={t('staff.member')}>
      {user => <Offboarding user={user} />}
    </QueryScreen>
  );
}

function Offboarding({ user }: { user: User }) {
  const t = useSettingsText();
  const countsQuery = useQuery(getAssignmentsQuery(user.id));
  const usersQuery = useQuery(getActiveUsersQuery());
  const { control, canSubmit, submit } = useOffboarding(user);

  return (
    <Screen
      header={
        <StackHeader
          title={t(user.active ? 'staff.deactivate' : 'staff.reassign')}
          subtitle={user.displayName}
        />
      }
      footer={
        (user.active || hasOpenWork(countsQuery.data)) && (
          <FooterBar>
            <Button
              variant={user.active ? 'destructive' : 'primary'}
              label={t(
                user.active ? 'staff.deactivate' : 'offboarding.reassign',
              )}
              isDisabled={!canSubmit}
              onPress={submit}
            />
          </FooterBar>
        )
      }
    >
      {user.active && (
        <Notice
          tone="warning"
          title={t('offboarding.warningTitle')}
          message={t('offboarding.warning')}
        />
      )}
      <QueryContent query={countsQuery} skeleton="cards">
        {counts => (
          <QueryContent query={usersQuery} skeleton="cards">
            {({ items }) => (
              <ReplacementCards
                colleagues={items.filter(({ id }) => id !== user.id)}
                counts={counts}
                control={control}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
