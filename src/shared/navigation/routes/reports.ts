import type { paths } from '../../infrastructure/api/schema.generated';

export type ReportFilter = Omit<
  paths['/reports/records']['get']['parameters']['query'],
  'cursor' | 'limit'
>;

export type ReportsRoutes = {
  Reports: undefined;
  /** `subject` names the source or person that `filter` selects. */
  ReportRecords: { filter: ReportFilter; subject?: string };
};
