import type { Feature } from '../../shared/navigation/types';

export const inspectionsFeature: Feature = { screens: {} };
