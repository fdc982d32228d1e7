import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Contract = Schemas['Contract'];
export type ContractSummary = Schemas['ContractSummary'];
export type Instalment = Schemas['Instalment'];
export type InstalmentSummary = Schemas['InstalmentSummary'];
export type InstalmentSchedule = Schemas['InstalmentSchedule'];
export type ScheduleItem = Schemas['ScheduleItem'];
export type Payment = Schemas['Payment'];
export type PaymentSummary = Schemas['PaymentSummary'];
export type ChangeOrderSummary = Schemas['ChangeOrderSummary'];
