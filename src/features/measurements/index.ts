import type { Feature } from '../../shared/navigation/types';

export const measurementsFeature: Feature = { screens: {} };
