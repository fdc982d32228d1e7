import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Cost = Schemas['Cost'];
export type CostSummary = Schemas['CostSummary'];
