export type ProgressRoutes = {
  /** With `projectId`, the screen opens from the project's cached stages. */
  StageDetail: { stageId: string; projectId?: string };
  /** With `siteLogId`, the form edits a queued site log. */
  SiteLogForm: { projectId: string; stageId: string; siteLogId?: string };
  Schedule: { projectId: string };
};
