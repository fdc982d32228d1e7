import type { Feature } from '../../shared/navigation/types';

export const importsFeature: Feature = { screens: {} };
