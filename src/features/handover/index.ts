import type { Feature } from '../../shared/navigation/types';

export const handoverFeature: Feature = { screens: {} };
