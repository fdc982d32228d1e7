export type ProjectSection =
  | 'overview'
  | 'designs'
  | 'budget'
  | 'progress'
  | 'inspections';

export type ProjectsRoutes = {
  ProjectConversion: { customerId: string };
  ProjectDetail: { projectId: string; section?: ProjectSection };
  ProjectForm: { projectId: string };
  ProjectAlbum: { projectId: string };
};
