/** TanStack Query keys. */
export const queryKeys = {
  /** A value that belongs to the user, such as the project list. */
  userResource: (name: string) => ['user', name] as const,
  project: (projectId: string) => ['project', projectId] as const,
  projectResource: (projectId: string, name: string) => ['project', projectId, name] as const,
  file: (path: string) => ['file', path] as const,
};

/** Keys of the key-value store and paths of the file store. Both use the same hierarchy. */
export const storagePaths = {
  cache: (userId: string) => `cache/${userId}`,
  projectsCache: (userId: string) => `cache/${userId}/project`,
  projectCache: (userId: string, projectId: string) => `cache/${userId}/project/${projectId}`,
  mediaCache: (userId: string, projectId: string, mediaId: string) =>
    `cache/${userId}/project/${projectId}/files/${mediaId}`,
  outbox: (userId: string) => `outbox/${userId}`,
  uploads: (userId: string) => `uploads/${userId}`,
  drafts: (userId: string) => `drafts/${userId}`,
};
