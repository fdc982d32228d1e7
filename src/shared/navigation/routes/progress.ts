export type ProgressRoutes = {
  StageDetail: { stageId: string };
};
