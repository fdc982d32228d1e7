import type { Feature } from '../../shared/navigation/types';

export const projectDetailFeature: Feature = { screens: {} };
