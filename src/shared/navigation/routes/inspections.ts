export type InspectionsRoutes = {
  /** Without `projectId`, the inspector picks the project. */
  InspectionForm: { projectId?: string } | undefined;
  InspectionDetail: { inspectionId: string };
  InspectionRequest: { requestId: string };
  DefectDetail: { defectId: string };
};
