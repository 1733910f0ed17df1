export type ProjectTab = 'posts' | 'tasks' | 'documents' | 'people';

export type ProjectRoutes = {
  Project: { projectId: string; tab?: ProjectTab };
  NewProject: undefined;
};
