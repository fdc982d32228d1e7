import type { Feature } from '../../shared/navigation/types';

export const reportsFeature: Feature = { screens: {} };
