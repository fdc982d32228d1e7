export type InspectionFormParams = {
  /** Without it, the inspector picks the project. */
  projectId?: string;
  /** Null is the whole project. Without it, the active stage is selected. */
  stageId?: string | null;
  templateId?: string;
  /** The request that the inspection fulfils. */
  requestId?: string;
  /** A queued inspection to correct. */
  inspectionId?: string;
};

export type InspectionsRoutes = {
  InspectionForm: InspectionFormParams | undefined;
  InspectionDetail: { inspectionId: string };
  InspectionRequest: { requestId: string };
  /** `stageId` defaults to the active stage. */
  InspectionRequestForm: { projectId: string; stageId?: string };
  DefectDetail: { defectId: string };
};
