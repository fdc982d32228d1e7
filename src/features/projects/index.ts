import type { Feature } from '../../shared/navigation/types';

export const projectsFeature: Feature = { screens: {} };
