export type DesignsRoutes = {
  DesignDetail: { designId: string };
};
