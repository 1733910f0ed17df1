import { hasStatus } from '../api/errors';
import type { Cache } from './cache';
import { getHandler } from './changes';
import { collections } from './collections';
import { dependsOn, type Operation } from './operations';
import type { Outbox } from './outbox';
import type { Resource } from './realtime';
import { RetryTimer } from './retryTimer';

const ALL_RESOURCES: Resource[] = ['project', ...collections];

/** Brings the cache up to date. Its methods never reject: a failure schedules a retry. */
export class Puller {
  private readonly retryTimer = new RetryTimer(() => void this.pullAll());
  private readonly openedProjectIds = new Set<string>();
  private isStopped = false;

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
  ) {}

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  /** Starts keeping a project on this phone. */
  openProject(projectId: string): void {
    if (this.openedProjectIds.has(projectId)) return;
    this.openedProjectIds.add(projectId);
    void this.pullProject(projectId);
  }

  async pullAll(): Promise<void> {
    if (!(await this.pullProjectList())) return;
    const projectIds = new Set([
      ...this.openedProjectIds,
      ...(await this.cache.listStoredProjectIds()),
      ...this.outbox.operations.flatMap(({ state, change }) =>
        state === 'acknowledged' ? [change.projectId] : [],
      ),
    ]);
    const results = await Promise.all(
      [...projectIds].map(projectId => this.pullProject(projectId)),
    );
    if (results.every(Boolean)) this.retryTimer.reset();
  }

  /** Pulls the list, and erases the projects that left it. Resolves whether it succeeded. */
  pullProjectList(): Promise<boolean> {
    return this.runPull(async () => {
      // Only projects stored before the request can be missing from its reply because access ended.
      const storedIds = await this.cache.listStoredProjectIds();
      await this.cache.projects.pull();
      const { value: projects = [] } = await this.cache.projects.load();
      for (const projectId of storedIds) {
        if (!projects.some(project => project.id === projectId))
          await this.forgetProject(projectId);
      }
    });
  }

  /** Pulls the list, and the changed resources of a project that is kept on this phone. */
  async handleProjectEvent(projectId: string, resources?: Resource[]): Promise<void> {
    const isKept =
      this.openedProjectIds.has(projectId) ||
      (await this.cache.listStoredProjectIds()).includes(projectId);
    await Promise.all([this.pullProjectList(), isKept && this.pullProject(projectId, resources)]);
  }

  /**
   * Pulls `resources` and the collections that acknowledged operations changed, and then removes
   * those operations. Resolves whether it succeeded.
   */
  pullProject(projectId: string, resources = ALL_RESOURCES): Promise<boolean> {
    return this.runPull(async () => {
      const acknowledged = this.listAcknowledged(projectId);
      const changedCollections = acknowledged.flatMap(({ change }) => [
        getHandler(change).collection,
        ...getHandler(change).relatedCollections,
      ]);
      const sources = this.cache.getProjectSources(projectId);
      const pulls = [...new Set([...resources, ...changedCollections])].flatMap(resource =>
        resource === 'project'
          ? [sources.project.pull(), sources.members.pull()]
          : [sources.collections[resource].pull()],
      );
      try {
        await Promise.all(pulls);
      } catch (error) {
        if (!hasStatus(error, 404)) throw error;
        await this.outbox.remove(acknowledged);
        await this.pullProjectList();
        return;
      }
      await this.outbox.remove(
        acknowledged.filter(operation => !this.isStillNeeded(operation, acknowledged)),
      );
    });
  }

  private listAcknowledged(projectId: string): Operation[] {
    return this.outbox.operations.filter(
      ({ state, change }) => state === 'acknowledged' && change.projectId === projectId,
    );
  }

  /** The server lists an attachment only after its item claims it, so the upload stays until then. */
  private isStillNeeded(operation: Operation, acknowledged: Operation[]): boolean {
    const { change } = operation;
    if (change.type !== 'media.upload' || !change.body.isAttachment) return false;
    return this.outbox.operations.some(
      other => !acknowledged.includes(other) && dependsOn(other, operation),
    );
  }

  private async forgetProject(projectId: string): Promise<void> {
    this.openedProjectIds.delete(projectId);
    await this.cache.eraseProject(projectId);
  }

  private async runPull(pull: () => Promise<void>): Promise<boolean> {
    if (this.isStopped) return false;
    try {
      await pull();
      return true;
    } catch {
      // The failed source holds the error, which its screen shows.
      if (!this.isStopped) this.retryTimer.schedule();
      return false;
    }
  }
}
