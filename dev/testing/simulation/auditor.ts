import { listRowIds } from '../../../src/shared/sync/changes';
import { getParentId, isAttachmentUpload } from '../../../src/shared/sync/operations';
import { findBlockedIds } from '../../../src/shared/sync/sendOrder';
import { RecordChecks } from './recordChecks';
import { TeamTexts } from './teamTexts';

const TABLES = ['posts', 'tasks', 'comments', 'media', 'activities'];
const SELECT_SHARED_IDS = TABLES.map(
  table => `select id from ${table} where visibility = 'everyone' and is_listed`,
).join(' union all ');
const SELECT_TEAM_IDS = TABLES.map(
  table => `select id from ${table} where visibility = 'team' and project_id = :projectId`,
).join(' union all ');

/** Watches the traffic of a schedule, and records the violations that it sees. */
export class Auditor {
  readonly violations: string[] = [];
  /** The requests that changed data, in order. A restore marks those that it rolled back. */
  readonly appliedWrites = [];
  /** The operations that have appeared in an outbox, by id. */
  readonly operationRecords = new Map();
  readonly teamTexts = new TeamTexts();
  readonly recordChecks: RecordChecks;
  /** The rows that a client was allowed to read at some time. */
  private readonly sharedIds = new Set();
  private backedUpWriteCount = 0;

  constructor(private readonly server) {
    this.recordChecks = new RecordChecks(server);
    this.recordSharedIds();
  }

  report(violation: string): void {
    this.violations.push(violation);
  }

  watchOutbox(phone): void {
    phone.sync.outbox.store.subscribe(({ operations }) => {
      const blockedIds = findBlockedIds(operations);
      for (const operation of operations) {
        const { type, projectId } = operation.change;
        const record = this.operationRecords.get(operation.id) ?? {
          index: this.operationRecords.size,
          isOrdered: !isAttachmentUpload(operation),
          // The sequences within which the order must hold: a thread, and a project's posts.
          sequenceIds: [
            ...listRowIds(operation.change).map(rowId => getParentId(operation) ?? rowId),
            ...(type === 'post.create' ? [`posts/${projectId}`] : []),
          ],
        };
        // The queue continues past a failed, discarded or blocked operation.
        if (blockedIds.has(operation.id)) record.isOrdered = false;
        if (!['waiting', 'acknowledged'].includes(operation.state)) record.isOrdered = false;
        this.operationRecords.set(operation.id, record);
      }
    });
  }

  recordBackup(): void {
    this.backedUpWriteCount = this.appliedWrites.length;
  }

  recordRestore(): void {
    for (const write of this.appliedWrites.slice(this.backedUpWriteCount))
      write.isRolledBack = true;
    this.recordChecks.takeSnapshot();
  }

  /** Passes a request to the server, and checks what it changed and what it disclosed. */
  async inspectRequest(user, request) {
    const countRevisions = () => this.server.selectValues('select count(*) from revisions')[0];
    const isWrite = request.method !== 'GET';
    const revisionCount = isWrite && countRevisions();
    const reply = await this.server.handleRequest(request);
    if (reply.status >= 500) this.report(`${request.method} ${request.url}: ${reply.status}`);
    if (isWrite && countRevisions() !== revisionCount) {
      const key = request.headers['idempotency-key'];
      this.appliedWrites.push({ user, key, url: request.url, body: String(request.body) });
      this.recordSharedIds();
      this.violations.push(...this.recordChecks.checkWrite(user));
    }
    if (!isWrite && reply.status === 200) this.inspectReply(user, request.url, reply.body);
    return reply;
  }

  inspectEvent(user, eventName: string, { projectId, id }): void {
    if (!projectId || !id || id === projectId || eventName.startsWith('notification')) return;
    const role = this.getRole(user, projectId);
    this.recordSharedIds();
    if (!role || (role === 'client' && !this.sharedIds.has(id)))
      this.report(`${user.name} (${role}) received ${eventName} for the unreadable row ${id}`);
  }

  getRole(user, projectId: string) {
    const sql = 'select role from memberships where project_id = ? and user_id = ?';
    return this.server.selectValues(sql, projectId, user.id)[0];
  }

  private inspectReply(user, url: string, body: string): void {
    const projectId = /^\/projects\/([\w-]+)/.exec(url)?.[1];
    if (!projectId) return;
    const role = this.getRole(user, projectId);
    if (!role) this.report(`${user.name} read ${url} without a membership`);
    if (role !== 'client') return;
    const { deletedIds = [], ...content } = JSON.parse(body);
    const text = JSON.stringify(content);
    const leakedIds = [
      ...this.server.selectValues(SELECT_TEAM_IDS, { projectId }).filter(id => text.includes(id)),
      ...deletedIds.filter(id => !this.sharedIds.has(id)),
      ...this.teamTexts.listLeakedMarkers(text),
    ];
    for (const id of leakedIds) this.report(`The client ${user.name} received ${id} from ${url}`);
  }

  private recordSharedIds(): void {
    for (const id of this.server.selectValues(SELECT_SHARED_IDS)) this.sharedIds.add(id);
  }
}
