export type ProjectsRoutes = {
  ProjectConversion: { customerId: string };
  ProjectDetail: {
    projectId: string;
    section?: 'overview' | 'designs' | 'budget' | 'progress' | 'inspections';
  };
};
