import type { ReactNode } from 'react';
import type { MemberContext } from '../../shared/infrastructure/session/useSession';
import type { Feature } from '../../shared/navigation/types';

export const notificationsFeature: Feature = { screens: {} };

export const LiveUpdatesProvider = ({ children }: { children: ReactNode }) =>
  children;
export const showNewNotifications: (
  context: MemberContext,
) => Promise<void> = async () => {};
