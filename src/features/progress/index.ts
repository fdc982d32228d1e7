import type { Feature } from '../../shared/navigation/types';

export const progressFeature: Feature = { screens: {} };
