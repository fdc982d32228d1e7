import { createContext, useContext } from 'react';
import type { DeviceServices } from '../../ports/DeviceServices';
import { createQuery } from '../query/queryKeys';
import type { Schemas } from '../api/types';
import type { Session } from './SessionStore';

export type Membership = Schemas['Membership'];
export type CompanyAction = Membership['allowedActions'][number];

export const ME_QUERY = createQuery('/me', {});

export const SessionContext = createContext<Session | null>(null);
export const MembershipContext = createContext<Membership | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider.');
  }
  return session;
}

/** Returns the signed-in user, their company, tabs and company-level actions. */
export function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) {
    throw new Error('useMembership requires a MembershipContext provider.');
  }
  return membership;
}

export function useIsAllowed(action: CompanyAction): boolean {
  return useMembership().allowedActions.includes(action);
}

/** What work outside React needs in order to act for the signed-in member. */
export interface MemberContext {
  services: DeviceServices;
  session: Session;
  membership: Membership;
}
