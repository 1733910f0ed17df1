import { throttle } from 'throttle-debounce';
import { hasStatus } from '../api/errors';
import type { ProjectSummary } from '../api/types';
import { logError } from '../logging/logError';
import type { Cache } from './cache';
import { getHandler } from './changes';
import { collections } from './collectionDefinitions';
import { isAttachmentUpload, listReferencedIds, type Operation } from './operations';
import type { Outbox } from './outbox';
import type { Resource } from './realtime';
import { RetryTimer } from './retryTimer';
import { createSingleFlight } from './singleFlight';

const ALL_RESOURCES: Resource[] = ['project', ...collections];

/** Most events change only the counts of the project list, which may lag by this long. */
const LIST_PULL_INTERVAL_MS = 2000;

/** Brings the cache up to date. Its methods never reject: a failure schedules a retry. */
export class Puller {
  private readonly retryTimer = new RetryTimer(() => void this.pullAll());
  private readonly requestListPull = throttle(
    LIST_PULL_INTERVAL_MS,
    () => void this.pullProjectList(),
  );
  private readonly openedProjectIds = new Set<string>();
  /** The projects that the user lost, until a pull of them starts again. */
  private readonly erasedProjectIds = new Set<string>();
  private readonly cachedProjectIds = new Set<string>();
  private hasListedStoredProjects = false;
  private isStopped = false;

  /** Pulls the project list, and what it reports as changed in the projects that are cached. */
  readonly pullAll = createSingleFlight(async () => {
    const isSuccessful = await this.runPull(async () => {
      await this.refreshProjectList();
      const projectIds = new Set([
        ...(await this.listCachedProjectIds()),
        ...this.selectRemovable(this.listAcknowledged()).map(({ change }) => change.projectId),
      ]);
      await Promise.all(
        [...projectIds].map(async id =>
          this.refreshProject(id, await this.listOutdatedResources(id)),
        ),
      );
    });
    if (isSuccessful) this.retryTimer.resetDelay();
  });

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
    private readonly eraseProject: (projectId: string) => Promise<void>,
    private readonly onListPulled: (projects: ProjectSummary[]) => Promise<void>,
  ) {}

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
    this.requestListPull.cancel();
  }

  /** Starts caching a project, and pulling it from now on. */
  openProject(projectId: string): void {
    if (this.openedProjectIds.has(projectId)) return;
    this.openedProjectIds.add(projectId);
    void this.pullProject(projectId);
  }

  /** Pulls the list, and erases the projects that left it. Resolves whether it succeeded. */
  pullProjectList(): Promise<boolean> {
    return this.runPull(() => this.refreshProjectList());
  }

  /** Pulls the list, and the changed resources of a project that is cached. */
  async handleProjectEvent(projectId: string, resources?: Resource[]): Promise<void> {
    // An event without resources reports a change of the user's own membership.
    if (resources) this.requestListPull();
    else void this.pullProjectList();
    await this.runPull(async () => {
      const isCached = (await this.listCachedProjectIds()).includes(projectId);
      if (isCached) await this.refreshProject(projectId, resources ?? ALL_RESOURCES);
    });
  }

  /**
   * Pulls `resources` and the collections that acknowledged operations changed, and then removes
   * those operations. Resolves whether it succeeded.
   */
  pullProject(projectId: string, resources = ALL_RESOURCES): Promise<boolean> {
    return this.runPull(() => this.refreshProject(projectId, resources));
  }

  private async refreshProjectList(): Promise<void> {
    // Only projects known before the request can be missing from its reply because access ended.
    const knownIds = await this.cache.listKnownProjectIds();
    await this.cache.projects.pull();
    const { value: projects = [] } = await this.cache.projects.load();
    const listedIds = new Set(projects.map(project => project.id));
    for (const projectId of listedIds) {
      // A new invite brings back a project that the user may still have on screen.
      if (this.erasedProjectIds.has(projectId)) void this.pullProject(projectId);
    }
    for (const projectId of knownIds) {
      if (!listedIds.has(projectId)) await this.eraseLostProject(projectId);
    }
    await this.onListPulled(projects);
  }

  private async listOutdatedResources(projectId: string): Promise<Resource[]> {
    const summary = this.cache.projects.getLoadedValue()?.find(({ id }) => id === projectId);
    const areCurrent = await Promise.all(
      ALL_RESOURCES.map(resource =>
        Promise.all(
          this.listSources(projectId, resource).map(source =>
            source.isAtSyncToken(summary?.syncToken),
          ),
        ),
      ),
    );
    return ALL_RESOURCES.filter((_resource, index) => areCurrent[index]?.includes(false));
  }

  private listSources(projectId: string, resource: Resource) {
    const sources = this.cache.getProjectSources(projectId);
    return resource === 'project'
      ? [sources.project, sources.members]
      : [sources.collections[resource]];
  }

  private async refreshProject(projectId: string, resources: Resource[]): Promise<void> {
    const acknowledged = this.listAcknowledged().filter(
      ({ change }) => change.projectId === projectId,
    );
    const changedResources = acknowledged
      .filter(operation => !isAttachmentUpload(operation))
      .flatMap(({ change }): Resource[] => {
        const { isProjectChanged, collection, relatedCollections } = getHandler(change);
        return isProjectChanged ? ['project'] : [collection, ...relatedCollections];
      });
    // A project is on the phone whole or not at all.
    const isCached = this.cachedProjectIds.has(projectId);
    const names = new Set(isCached ? [...resources, ...changedResources] : ALL_RESOURCES);
    this.cachedProjectIds.add(projectId);
    this.erasedProjectIds.delete(projectId);
    const pulls = [...names].flatMap(resource =>
      this.listSources(projectId, resource).map(source => source.pull()),
    );
    try {
      await Promise.all(pulls);
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      await this.refreshProjectList();
      if (!this.erasedProjectIds.has(projectId)) throw error;
    }
    await this.outbox.remove(this.selectRemovable(acknowledged));
  }

  private listAcknowledged(): Operation[] {
    return this.outbox.operations.filter(({ state }) => state === 'acknowledged');
  }

  /** The server lists an attachment only after its item claims it, so the upload stays until then. */
  private selectRemovable(acknowledged: Operation[]): Operation[] {
    if (!acknowledged.some(isAttachmentUpload)) return acknowledged;
    const acknowledgedIds = new Set(acknowledged.map(operation => operation.id));
    const neededIds = new Set(
      this.outbox.operations
        .filter(({ id }) => !acknowledgedIds.has(id))
        .flatMap(listReferencedIds),
    );
    return acknowledged.filter(
      operation => !isAttachmentUpload(operation) || !neededIds.has(operation.change.rowId),
    );
  }

  private async listCachedProjectIds(): Promise<string[]> {
    if (!this.hasListedStoredProjects) {
      for (const id of await this.cache.listStoredProjectIds()) this.cachedProjectIds.add(id);
      this.hasListedStoredProjects = true;
    }
    return [...this.cachedProjectIds].filter(projectId => !this.erasedProjectIds.has(projectId));
  }

  private async eraseLostProject(projectId: string): Promise<void> {
    if (this.erasedProjectIds.has(projectId)) return;
    this.erasedProjectIds.add(projectId);
    this.cachedProjectIds.delete(projectId);
    await this.eraseProject(projectId).catch((error: unknown) => {
      this.erasedProjectIds.delete(projectId);
      throw error;
    });
  }

  private async runPull(pull: () => Promise<void>): Promise<boolean> {
    if (this.isStopped) return false;
    try {
      await pull();
      return true;
    } catch (error) {
      logError('sync.pull', error);
      // The failed source holds the error, which its screen shows.
      if (!this.isStopped) this.retryTimer.schedule();
      return false;
    }
  }
}
