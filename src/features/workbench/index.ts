import type { Feature } from '../../shared/navigation/types';

export const workbenchFeature: Feature = { screens: {} };
