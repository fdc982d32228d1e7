export type DesignsRoutes = {
  DesignDetail: { designId: string };
  /** Edits the draft `designId`, or starts a version of `projectId`. */
  DesignForm: { designId: string } | { projectId: string };
};
