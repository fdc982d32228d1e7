import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Membership } from '../infrastructure/session/useSession';
import type { BudgetsRoutes } from './routes/budgets';
import type { CatalogRoutes } from './routes/catalog';
import type { ChangeOrdersRoutes } from './routes/changeOrders';
import type { ContractsRoutes } from './routes/contracts';
import type { CostsRoutes } from './routes/costs';
import type { CustomersRoutes } from './routes/customers';
import type { DesignsRoutes } from './routes/designs';
import type { HandoverRoutes } from './routes/handover';
import type { HistoryRoutes } from './routes/history';
import type { ImportsRoutes } from './routes/imports';
import type { InspectionsRoutes } from './routes/inspections';
import type { MeasurementsRoutes } from './routes/measurements';
import type { NotificationsRoutes } from './routes/notifications';
import type { ProgressRoutes } from './routes/progress';
import type { ProjectsRoutes } from './routes/projects';
import type { ReportsRoutes } from './routes/reports';
import type { SettingsRoutes } from './routes/settings';
import type { SyncRoutes } from './routes/sync';

export type TabName = Membership['tabs'][number];
export type TabRoutes = Record<TabName, undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & BudgetsRoutes &
  CatalogRoutes &
  ChangeOrdersRoutes &
  ContractsRoutes &
  CostsRoutes &
  CustomersRoutes &
  DesignsRoutes &
  HandoverRoutes &
  HistoryRoutes &
  ImportsRoutes &
  InspectionsRoutes &
  MeasurementsRoutes &
  NotificationsRoutes &
  ProgressRoutes &
  ProjectsRoutes &
  ReportsRoutes &
  SettingsRoutes &
  SyncRoutes;

export type RouteName = keyof RootRoutes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** What a feature's `index.ts` gives the navigator. */
export interface Feature {
  screens: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  tab?: { name: TabName; component: ComponentType };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
