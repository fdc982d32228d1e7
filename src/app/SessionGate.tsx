import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { OnboardingScreen, SignInScreen } from '../features/auth';
import { getErrorMessage } from '../shared/errors/errorMessages';
import { useErrorToast } from '../shared/errors/useErrorToast';
import {
  getSessionStore,
  type Session,
} from '../shared/infrastructure/session/SessionStore';
import {
  ME_QUERY,
  MembershipContext,
  SessionContext,
} from '../shared/infrastructure/session/useSession';
import { useDeviceServices } from '../shared/ports/DeviceServices';
import { ErrorState } from '../shared/ui/ErrorState';
import { Screen } from '../shared/ui/Screen';
import { Spinner } from '../shared/ui/Spinner';
import { useCancelConfirmationOnUnmount } from '../shared/ui/useConfirmation';
import { useAppText } from './locales';
import { MemberApp } from './MemberApp';
import { useQueryManagers } from './providers/useQueryManagers';

/** Shows sign-in, onboarding or the tabs, according to the session. */
export function SessionGate() {
  const store = getSessionStore(useDeviceServices());
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const [restoreError, setRestoreError] = useState<unknown>();
  const restoreSession = useCallback(
    () => store.restoreSession().catch(setRestoreError),
    [store],
  );

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  switch (state.status) {
    case 'loading':
      return <StartScreen error={restoreError} onRetry={restoreSession} />;
    case 'signedOut':
      return (
        <SignInScreen
          initialServerUrl={state.serverUrl}
          hasSessionExpired={state.hasExpired}
        />
      );
    case 'signedIn':
      return (
        <SessionContext value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>
            <MembershipGate session={state.session} />
          </QueryClientProvider>
        </SessionContext>
      );
  }
}

function MembershipGate({ session }: { session: Session }) {
  const { data, error, refetch } = useQuery(ME_QUERY);
  const showError = useErrorToast();
  useQueryManagers(session.serverUrl);
  // A session can expire while a confirmation names one of its records.
  useCancelConfirmationOnUnmount();

  if (!data) {
    // Signing out is the way to another server when this one stays unreachable.
    return (
      <StartScreen
        error={error}
        onRetry={() => refetch()}
        onSignOut={() => session.signOut().catch(showError)}
      />
    );
  }
  if (!data.membership) {
    return <OnboardingScreen />;
  }
  return (
    <MembershipContext value={data.membership}>
      <MemberApp key={data.membership.user.id} />
    </MembershipContext>
  );
}

interface StartScreenProps {
  error: unknown;
  onRetry: () => unknown;
  onSignOut?: () => unknown;
}

function StartScreen({ error, onRetry, onSignOut }: StartScreenProps) {
  const t = useAppText();
  return (
    <Screen>
      {error ? (
        <ErrorState
          title={t('startFailed')}
          message={getErrorMessage(error)}
          onRetry={onRetry}
          action={onSignOut && { label: t('signOut'), onPress: onSignOut }}
        />
      ) : (
        <Spinner className="flex-1 justify-center" />
      )}
    </Screen>
  );
}
