import { hashKey, type QueryClient } from '@tanstack/react-query';
import { unwrapReply, type Api } from '../api/client';
import { ApiError } from '../api/errors';
import type { Project, ProjectSummary, Schemas } from '../api/types';
import { listKeys, removeByPrefix } from '../ports/keyValueStore';
import type { CoreServices } from '../ports/services';
import { CachedCollection, type Page, type PageQuery } from './cachedCollection';
import { CachedResource } from './cachedSource';
import { collections as collectionNames, getDefinition } from './collectionDefinitions';
import type { Collection, Rows } from './collections';
import { queryKeys, storagePaths } from './keys';

export type CollectionSources = { [Name in Collection]: CachedCollection<Rows[Name]> };

export interface ProjectSources {
  project: CachedResource<Project>;
  members: CachedResource<Schemas['MemberList']>;
  collections: CollectionSources;
}

function listSources({ project, members, collections }: ProjectSources) {
  return [project, members, ...Object.values(collections)];
}

/** One user's copy of server data. Projects load on demand. */
export class Cache {
  readonly projects: CachedResource<ProjectSummary[]>;
  private readonly userResources = new Map<string, CachedResource<unknown>>();
  private readonly projectSources = new Map<string, ProjectSources>();
  private initialProjectIds: Set<string> | undefined;

  constructor(
    private readonly services: CoreServices,
    private readonly userId: string,
    private readonly api: Api,
    private readonly queryClient: QueryClient,
    private readonly onUnreadable: (projectId: string, collection: Collection) => void,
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

  /** Starts reading a project's stored settings and members, which its first frame needs. */
  preloadProjectHeader(projectId: string): void {
    const { project, members } = this.getProjectSources(projectId);
    void project.load();
    void members.load();
  }

  /** Reads a project's stored rows into memory, starting with those that its feed waits for. */
  async preloadProject(projectId: string): Promise<void> {
    const { collections } = this.getProjectSources(projectId);
    const loadAll = (names: Collection[]) =>
      Promise.all(names.map(name => collections[name].load()));
    await loadAll(collectionNames.filter(name => getDefinition(name).isReadFirst));
    await loadAll(collectionNames);
  }

  /** Lists the projects that have data on this phone. */
  listStoredProjectIds(): Promise<string[]> {
    return this.listProjectIdsUnder(storagePaths.projectsCache(this.userId));
  }

  /** Lists the projects that may have anything to erase: stored data, drafts or loaded rows. */
  async listKnownProjectIds(): Promise<string[]> {
    this.initialProjectIds ??= new Set([
      ...(await this.listStoredProjectIds()),
      ...(await this.listProjectIdsUnder(storagePaths.drafts(this.userId))),
    ]);
    return [...new Set([...this.initialProjectIds, ...this.projectSources.keys()])];
  }

  /**
   * Cancels the project's pulls and erases its rows, files and sync tokens. Its sources
   * stay, so that mounted hooks show a 404 now and the data again after a new invite.
   */
  async eraseProject(projectId: string): Promise<void> {
    const path = storagePaths.projectCache(this.userId, projectId);
    const erasure = this.eraseStorage(path);
    const sources = listSources(this.getProjectSources(projectId));
    for (const source of sources) source.clear(new ApiError(404, undefined), erasure);
    await erasure;
    const sourceKeys = sources.map(source => hashKey(source.query.queryKey));
    this.queryClient.removeQueries({
      queryKey: queryKeys.project(projectId),
      predicate: query => !sourceKeys.includes(query.queryHash),
    });
    this.removeFileQueries([path]);
  }

  dispose(): void {
    const projectSources = [...this.projectSources.values()].flatMap(listSources);
    for (const source of [...this.userResources.values(), ...projectSources]) source.dispose();
  }

  async eraseAll(): Promise<void> {
    await this.eraseStorage(storagePaths.cache(this.userId));
  }

  private async listProjectIdsUnder(path: string): Promise<string[]> {
    const keys = await listKeys(this.services.storage, `${path}/`);
    return [...new Set(keys.map(key => key.slice(path.length + 1).split('/')[0]!))];
  }

  /** The keys go last, because they make an interrupted erasure repeat. */
  private async eraseStorage(path: string): Promise<void> {
    await this.services.files.remove(path);
    await removeByPrefix(this.services.storage, `${path}/`);
  }

  private async eraseMediaFiles(projectId: string, mediaIds: string[]): Promise<void> {
    const paths = mediaIds.map(id => storagePaths.mediaCache(this.userId, projectId, id));
    await Promise.all(paths.map(path => this.services.files.remove(path)));
    this.removeFileQueries(paths);
  }

  /** Drops the URIs of erased files, so that a restored file is downloaded again. */
  private removeFileQueries(directories: string[]): void {
    this.queryClient.removeQueries({
      predicate: ({ queryKey: [kind, path] }) =>
        kind === 'file' && directories.some(directory => String(path).startsWith(`${directory}/`)),
    });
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
    const createCollection = (name: Collection) =>
      new CachedCollection({
        ...getOptions(name),
        onRowsRemoved: name === 'media' ? ids => this.eraseMediaFiles(projectId, ids) : undefined,
        onUnreadable: () => this.onUnreadable(projectId, name),
        fetchPage: query => fetchPage(name, query) as Promise<Page<Rows[Collection]>>,
      });
    return {
      project: new CachedResource(getOptions('project'), () =>
        unwrapReply(api.GET('/projects/{id}', { params: { path } })),
      ),
      members: new CachedResource(getOptions('members'), () =>
        unwrapReply(api.GET('/projects/{id}/members', { params: { path } })),
      ),
      collections: Object.fromEntries(
        collectionNames.map(name => [name, createCollection(name)]),
      ) as CollectionSources,
    };
  }
}
