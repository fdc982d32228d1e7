import type { Feature } from '../../shared/navigation/types';

export const budgetsFeature: Feature = { screens: {} };
