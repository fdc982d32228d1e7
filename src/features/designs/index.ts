import type { Feature } from '../../shared/navigation/types';

export const designsFeature: Feature = { screens: {} };
