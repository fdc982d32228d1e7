import { budgetsFeature } from '../../features/budgets';
import { catalogFeature } from '../../features/catalog';
import { changeOrdersFeature } from '../../features/changeOrders';
import { contractsFeature } from '../../features/contracts';
import { costsFeature } from '../../features/costs';
import { customersFeature } from '../../features/customers';
import { designsFeature } from '../../features/designs';
import { handoverFeature } from '../../features/handover';
import { historyFeature } from '../../features/history';
import { importsFeature } from '../../features/imports';
import { inspectionsFeature } from '../../features/inspections';
import { measurementsFeature } from '../../features/measurements';
import { notificationsFeature } from '../../features/notifications';
import { progressFeature } from '../../features/progress';
import { projectsFeature } from '../../features/projects';
import { reportsFeature } from '../../features/reports';
import { settingsFeature } from '../../features/settings';
import { syncFeature } from '../../features/sync';
import { workbenchFeature } from '../../features/workbench';
import type { Feature } from '../../shared/navigation/types';
import { customerDetailFeature } from './CustomerDetailRoute';
import { projectDetailFeature } from './ProjectDetailRoute';

export const FEATURES: readonly Feature[] = [
  budgetsFeature,
  catalogFeature,
  changeOrdersFeature,
  contractsFeature,
  costsFeature,
  customersFeature,
  designsFeature,
  handoverFeature,
  historyFeature,
  importsFeature,
  inspectionsFeature,
  measurementsFeature,
  notificationsFeature,
  progressFeature,
  projectsFeature,
  reportsFeature,
  settingsFeature,
  syncFeature,
  workbenchFeature,
  customerDetailFeature,
  projectDetailFeature,
];
