import { randomUUID } from 'node:crypto';
import { isCreation, isRejected } from '../../../src/shared/sync/operations';
import { listUnsentChanges } from '../../../src/shared/sync/unsentChanges';
import { MARKER_PATTERN } from './intents';

const itemTypes = { posts: 'post', tasks: 'task', comments: 'comment', media: 'media' };
const textFields = { posts: 'text', tasks: 'title', comments: 'text', media: 'fileName' };

function findMarkers(value): string[] {
  return JSON.stringify(value).match(MARKER_PATTERN) ?? [];
}

/** What a user does on a phone. Roles are ignored, so that the server refuses some of it. */
export class UserActions {
  constructor(
    private readonly phone,
    private readonly project,
    private readonly intents,
    private readonly random = phone.world.random,
  ) {}

  async createPost() {
    const rowId = randomUUID();
    const uploads = await this.createAttachments(rowId);
    const document = this.random.isChosen(0.2) && (await this.pickRow('media'));
    const mediaIds = uploads.map(upload => upload.rowId).concat(document?.id ?? []);
    const text = this.intents.createMarker(rowId);
    const body = { ...this.project.labels, text, mediaIds, visibility: this.pickVisibility() };
    await this.phone.enqueue(...uploads, this.createChange('post.create', rowId, body));
  }

  async createTask() {
    const rowId = randomUUID();
    const option = { id: randomUUID(), name: 'Quartz', detail: null, mediaId: null };
    const body = {
      title: this.intents.createMarker(rowId),
      visibility: this.pickVisibility(),
      ...(this.random.isChosen(0.4) && { type: 'selection', options: [option] }),
    };
    await this.phone.enqueue(this.createChange('task.create', rowId, body));
  }

  async createComment() {
    const collection = this.random.pickItem(['posts', 'tasks']);
    const parent = await this.pickRow(collection);
    if (!parent) return;
    const rowId = randomUUID();
    const uploads = await this.createAttachments(rowId, parent.id);
    const body = {
      parentType: itemTypes[collection],
      parentId: parent.id,
      text: this.intents.createMarker(rowId, parent.id),
      mediaIds: uploads.map(upload => upload.rowId),
    };
    await this.phone.enqueue(...uploads, this.createChange('comment.create', rowId, body));
  }

  async uploadFile() {
    const rowId = randomUUID();
    const file = await this.phone.importFile(`${this.intents.createMarker(rowId)}.txt`);
    const body = { file, visibility: this.pickVisibility() };
    await this.phone.enqueue(this.createChange('media.upload', rowId, body));
  }

  async editText() {
    const collection = this.random.pickItem(Object.keys(itemTypes));
    const row = await this.pickRow(collection);
    if (!row) return;
    if (!this.isOnServer(row.id)) this.intents.abandon(...findMarkers(row));
    const ownerIds = [row.id, row.parentId ?? row.id];
    const uploads = collection === 'posts' ? await this.createAttachments(row.id) : [];
    const body = {
      [textFields[collection]]: this.intents.createMarker(...ownerIds),
      ...(uploads.length > 0 && { mediaIds: [...row.mediaIds, uploads[0].rowId] }),
    };
    const update = this.createChange(`${itemTypes[collection]}.update`, row.id, body);
    await this.phone.enqueue(...uploads, update);
  }

  async changeVisibility() {
    const collection = this.random.pickItem(['posts', 'tasks', 'media']);
    const row = await this.pickRow(collection);
    if (!row) return;
    const body = { visibility: row.visibility === 'team' ? 'everyone' : 'team' };
    await this.phone.enqueue(this.createChange(`${itemTypes[collection]}.update`, row.id, body));
  }

  async toggleTask() {
    const task = await this.pickRow('tasks');
    if (!task) return;
    const isDone = task.status === 'done';
    await this.phone.enqueue(
      task.options.length > 0 && !isDone
        ? this.createChange('task.decide', task.id, { optionId: task.options[0].id })
        : this.createChange('task.update', task.id, { status: isDone ? 'open' : 'done' }),
    );
  }

  async deleteRow() {
    const collection = this.random.pickItem(Object.keys(itemTypes));
    const row = await this.pickRow(collection);
    if (!row) return;
    if (row.pending) this.intents.abandon(row.id);
    await this.phone.enqueue(this.createChange(`${itemTypes[collection]}.delete`, row.id, null));
  }

  async transferFile() {
    const file = await this.pickRow('media');
    if (!file) return;
    const target = this.phone.world.projects.find(project => project !== this.project);
    const type = this.random.pickItem(['media.move', 'media.move', 'media.copy']);
    await this.phone.enqueue(this.createChange(type, file.id, { targetProjectId: target.id }));
  }

  async retryChange() {
    const operation = this.random.pickItem(this.phone.operations.filter(isRejected));
    if (operation) await this.waitFor(this.phone.sync.retryOperation(operation.id));
  }

  async discardChange() {
    const change = this.random.pickItem(listUnsentChanges(this.phone.operations));
    if (!change) return;
    const operation = this.random.pickItem([change.operation, ...change.uploads]);
    this.intents.abandon(...findMarkers(operation), ...findMarkers(change.uploads));
    if (isCreation(operation)) this.intents.abandon(operation.change.rowId);
    await this.waitFor(this.phone.sync.discardOperation(operation.id));
  }

  private waitFor(promise) {
    return this.phone.world.scheduler.waitFor(promise);
  }

  private createChange(type: string, rowId: string, body) {
    return { type, projectId: this.project.id, rowId, body };
  }

  private async createAttachments(...ownerIds: string[]) {
    if (!this.random.isChosen(0.3)) return [];
    const rowId = randomUUID();
    const name = `${this.intents.createMarker(rowId, ...ownerIds)}.txt`;
    const body = { file: await this.phone.importFile(name), isAttachment: true };
    return [this.createChange('media.upload', rowId, body)];
  }

  private pickVisibility() {
    return this.random.isChosen(0.3) ? 'team' : 'everyone';
  }

  /** Prefers the newest row, so that changes pile up on rows that are still unsent. */
  private async pickRow(collection: string) {
    const rows = await this.phone.listRows(this.project.id, collection);
    return this.random.isChosen(0.5) ? rows[0] : this.random.pickItem(rows);
  }

  private isOnServer(rowId: string): boolean {
    const { appliedWrites } = this.phone.world.auditor;
    return appliedWrites.some(write => !write.isRolledBack && write.body.includes(rowId));
  }
}
