import type { Feature } from '../../shared/navigation/types';

export const settingsFeature: Feature = { screens: {} };
