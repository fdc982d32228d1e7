import type { Feature } from '../../shared/navigation/types';

export const catalogFeature: Feature = { screens: {} };
