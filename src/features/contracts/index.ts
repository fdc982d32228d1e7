import type { Feature } from '../../shared/navigation/types';

export const contractsFeature: Feature = { screens: {} };
