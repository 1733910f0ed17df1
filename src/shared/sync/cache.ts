import type { QueryClient } from '@tanstack/react-query';
import { unwrapReply, type Api } from '../api/client';
import type { Project, ProjectSummary, Schemas } from '../api/types';
import { listKeys, removeByPrefix } from '../ports/keyValueStore';
import type { CoreServices } from '../ports/services';
import { CachedCollection, type Page, type PageQuery } from './cachedCollection';
import { CachedResource } from './cachedSource';
import type { Collection, Rows } from './collections';
import { queryKeys, storagePaths } from './keys';

export type CollectionSources = { [Name in Collection]: CachedCollection<Rows[Name]> };

export interface ProjectSources {
  project: CachedResource<Project>;
  members: CachedResource<Schemas['MemberList']>;
  collections: CollectionSources;
}

/** One user's copy of server data. Projects load on demand. */
export class Cache {
  readonly projects: CachedResource<ProjectSummary[]>;
  private readonly userResources = new Map<string, CachedResource<unknown>>();
  private readonly projectSources = new Map<string, ProjectSources>();

  constructor(
    private readonly services: CoreServices,
    private readonly userId: string,
    private readonly api: Api,
    private readonly queryClient: QueryClient,
  ) {
    this.projects = this.getUserResource(
      'projectList',
      async () => (await unwrapReply(api.GET('/projects'))).items,
    );
  }

  /** Returns the cached value called `name`, creating its source on first use. */
  getUserResource<Value>(name: string, fetchValue: () => Promise<Value>): CachedResource<Value> {
    const { queryClient, services, userId } = this;
    const storageKey = `${storagePaths.cache(userId)}/${name}`;
    const resource =
      this.userResources.get(name) ??
      new CachedResource<unknown>(
        {
          queryClient,
          queryKey: queryKeys.userResource(name),
          storage: services.storage,
          storageKey,
        },
        fetchValue,
      );
    this.userResources.set(name, resource);
    return resource as CachedResource<Value>;
  }

  getProjectSources(projectId: string): ProjectSources {
    const sources = this.projectSources.get(projectId) ?? this.createProjectSources(projectId);
    this.projectSources.set(projectId, sources);
    return sources;
  }

  /** Lists the projects that have data on this phone. */
  async listStoredProjectIds(): Promise<string[]> {
    const prefix = `${storagePaths.projectsCache(this.userId)}/`;
    const keys = await listKeys(this.services.storage, prefix);
    return [...new Set(keys.map(key => key.slice(prefix.length).split('/')[0]!))];
  }

  /** Cancels the project's pulls and erases its rows, files and sync tokens. */
  async eraseProject(projectId: string): Promise<void> {
    this.disposeProject(projectId);
    await this.eraseStorage(storagePaths.projectCache(this.userId, projectId));
    this.projectSources.delete(projectId);
    this.queryClient.removeQueries({ queryKey: queryKeys.project(projectId) });
  }

  dispose(): void {
    for (const resource of this.userResources.values()) resource.dispose();
    for (const projectId of this.projectSources.keys()) this.disposeProject(projectId);
  }

  async eraseAll(): Promise<void> {
    await this.eraseStorage(storagePaths.cache(this.userId));
  }

  private disposeProject(projectId: string): void {
    const { project, members, collections } = this.getProjectSources(projectId);
    for (const source of [project, members, ...Object.values(collections)]) source.dispose();
  }

  private async eraseStorage(path: string): Promise<void> {
    await removeByPrefix(this.services.storage, `${path}/`);
    await this.services.files.remove(path);
  }

  private createProjectSources(projectId: string): ProjectSources {
    const { api, queryClient, services, userId } = this;
    const path = { id: projectId };
    const getOptions = (name: string) => ({
      queryClient,
      queryKey: queryKeys.projectResource(projectId, name),
      storage: services.storage,
      storageKey: `${storagePaths.projectCache(userId, projectId)}/${name}`,
    });
    const fetchPage = (name: Collection, query: PageQuery): Promise<unknown> =>
      unwrapReply(api.GET(`/projects/{id}/${name}`, { params: { path, query } }));
    const createCollection = <Name extends Collection>(
      name: Name,
      onRowsRemoved?: (ids: string[]) => Promise<unknown>,
    ) =>
      new CachedCollection<Rows[Name]>({
        ...getOptions(name),
        onRowsRemoved,
        fetchPage: query => fetchPage(name, query) as Promise<Page<Rows[Name]>>,
      });
    const removeMediaFiles = (mediaIds: string[]) =>
      Promise.all(
        mediaIds.map(mediaId =>
          services.files.remove(storagePaths.mediaCache(userId, projectId, mediaId)),
        ),
      );
    return {
      project: new CachedResource(getOptions('project'), () =>
        unwrapReply(api.GET('/projects/{id}', { params: { path } })),
      ),
      members: new CachedResource(getOptions('members'), () =>
        unwrapReply(api.GET('/projects/{id}/members', { params: { path } })),
      ),
      collections: {
        posts: createCollection('posts'),
        tasks: createCollection('tasks'),
        comments: createCollection('comments'),
        media: createCollection('media', removeMediaFiles),
      },
    };
  }
}
