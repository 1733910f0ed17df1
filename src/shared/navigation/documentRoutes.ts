export type DocumentRoutes = {
  DocumentViewer: { projectId: string; mediaId: string };
  RecentlyDeleted: { projectId: string };
};
