import type { ReactNode } from 'react';
import type { MemberContext } from '../../shared/infrastructure/session/useSession';
import type { Feature } from '../../shared/navigation/types';

export const syncFeature: Feature = { screens: {} };

export const SyncProvider = ({ children }: { children: ReactNode }) => children;
export const drainSyncQueue: (
  context: MemberContext,
) => Promise<void> = async () => {};
export const SyncBanner = () => null;
