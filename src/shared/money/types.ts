import type { Schemas } from '../infrastructure/api/types';

export type Ledger = Schemas['Ledger'];
export type Evidence = Schemas['Evidence'];
