export type JobName = 'Kitchen' | 'Bathroom' | 'Addition' | 'Deck';

/** A built-in template, or a project to copy. */
export type TemplateSource = { jobName: JobName } | { projectId: string };

export type TemplateRoutes = {
  AddTemplate: { projectId: string; source?: TemplateSource; startDate?: string };
  PasteTasks: { projectId: string; type?: 'task' | 'punch' };
};
