import { randomUUID } from 'node:crypto';
import { createDecisionBase } from '../../../src/features/tasks/domain/decisions';
import { cancelUnsentBatches, createBatchChanges } from '../../../src/shared/sync/batches';
import { listCreatedIds } from '../../../src/shared/sync/changes';
import { createStatusBase } from '../../../src/shared/sync/changes/base';
import { isRejected } from '../../../src/shared/sync/operations';
import { listUnsentChanges } from '../../../src/shared/sync/unsentChanges';
import { findMarkers } from './intents';

const itemTypes = { posts: 'post', tasks: 'task', comments: 'comment', media: 'media' };
const textFields = { posts: 'text', tasks: 'title', comments: 'text', media: 'fileName' };

function listBatchActions(tasks) {
  const createUpdates = getFields => ({
    updates: tasks.map(task => ({ id: task.id, ...getFields(task), base: createStatusBase(task) })),
  });
  return [
    {
      batch: createUpdates(() => ({ startDate: '2035-03-12', dueDate: '2035-03-14' })),
      undoBatch: createUpdates(({ startDate, dueDate }) => ({ startDate, dueDate })),
    },
    { batch: createUpdates(() => ({ status: 'done' })) },
    {
      batch: { deletions: tasks.map(({ id }) => id) },
      undoBatch: { restorations: tasks.map(({ pending: _pending, ...task }) => task) },
    },
  ];
}

/** What a user does on a phone. Roles are ignored, so that the server refuses some of it. */
export class UserActions {
  constructor(
    private readonly phone,
    private readonly project,
    private readonly intents,
    /** The row to act on. Without it, each action picks one. */
    private readonly target?: { collection: string; rowId: string },
    private readonly random = phone.world.random,
    private readonly auditor = phone.world.auditor,
  ) {}

  async createPost() {
    const rowId = randomUUID();
    const uploads = await this.createAttachments(rowId);
    const document = this.random.isChosen(0.2) && (await this.pickRow('media'));
    const mediaIds = uploads.map(upload => upload.rowId).concat(document?.id ?? []);
    const text = this.intents.createMarker(rowId);
    const body = { ...this.project.labels, text, mediaIds, visibility: this.pickVisibility() };
    // An author who attaches their own file to a post for everyone chooses that audience for it.
    if (document && body.visibility === 'everyone')
      this.auditor.teamTexts.recordSharing(this.phone.user, false, document);
    await this.enqueueFor(
      body.visibility,
      ...uploads,
      this.createChange('post.create', rowId, body),
    );
  }

  async createTask() {
    const rowId = randomUUID();
    const option = { id: randomUUID(), name: 'Quartz', detail: null, mediaId: null };
    const offers = [
      { type: 'selection', options: [option] },
      { type: 'change_order', priceCents: 145_000, isAssignedToClients: true },
    ];
    const body = {
      title: this.intents.createMarker(rowId),
      visibility: this.pickVisibility(),
      type: this.random.pickItem(['task', 'punch']),
      ...(this.random.isChosen(0.4) && this.random.pickItem(offers)),
    };
    await this.enqueueFor(body.visibility, this.createChange('task.create', rowId, body));
  }

  async createTaskBatch() {
    const visibility = this.pickVisibility();
    const creations = [randomUUID(), randomUUID()].map(id => ({
      id,
      title: this.intents.createMarker(id),
      visibility,
    }));
    await this.enqueueFor(visibility, ...createBatchChanges(this.project.id, { creations }));
  }

  /** Moves, completes or deletes up to three tasks, and sometimes presses Undo. */
  async changeTaskBatch() {
    const tasks = (await this.phone.listRows(this.project.id, 'tasks')).slice(0, 3);
    if (tasks.length === 0) return;
    const { batch, undoBatch } = this.random.pickItem(listBatchActions(tasks));
    const changes = createBatchChanges(this.project.id, batch);
    await this.phone.enqueue(...changes);
    if (!undoBatch || !this.random.isChosen(0.4)) return;
    if (!(await this.waitFor(cancelUnsentBatches(this.phone.sync.outbox, changes))))
      await this.phone.enqueue(...createBatchChanges(this.project.id, undoBatch));
  }

  async createComment() {
    const collection = this.pickCollection(['posts', 'tasks']);
    const parent = await this.pickRow(collection);
    if (!parent) return;
    const rowId = randomUUID();
    const uploads = await this.createAttachments(rowId, parent.id);
    const body = {
      parentType: itemTypes[collection],
      parentId: parent.id,
      text: this.intents.createMarker(rowId, parent.id),
      mediaIds: uploads.map(upload => upload.rowId),
      base: { visibility: parent.visibility },
    };
    await this.enqueueFor(
      parent.visibility,
      ...uploads,
      this.createChange('comment.create', rowId, body),
    );
  }

  async uploadFile() {
    const rowId = randomUUID();
    const file = await this.phone.importFile(`${this.intents.createMarker(rowId)}.txt`);
    const body = { file, visibility: this.pickVisibility() };
    await this.enqueueFor(body.visibility, this.createChange('media.upload', rowId, body));
  }

  async editText() {
    const collection = this.pickCollection(Object.keys(itemTypes));
    const row = await this.pickRow(collection);
    if (!row) return;
    if (!this.isOnServer(row.id)) this.intents.abandon(...findMarkers(row));
    const visibility = await this.getShownVisibility(row);
    const body = {
      [textFields[collection]]: this.intents.createMarker(row.id, row.parentId ?? row.id),
      base: { visibility },
    };
    const update = this.createChange(`${itemTypes[collection]}.update`, row.id, body);
    await this.enqueueFor(visibility, update);
  }

  /** Attaches a file to a post or task, and sometimes removes one. */
  async editAttachments() {
    const collection = this.pickCollection(['posts', 'tasks']);
    const row = await this.pickRow(collection);
    if (!row) return;
    const { mediaIds, visibility } = row;
    const removedId = this.random.isChosen(0.3) && this.random.pickItem(mediaIds);
    if (removedId) this.intents.abandon(removedId);
    this.auditor.recordChecks.recordSeenFiles(this.phone.user, mediaIds);
    const upload = await this.createAttachment(row.id);
    const body = {
      mediaIds: [...mediaIds.filter(id => id !== removedId), upload.rowId],
      base: { visibility, mediaIds },
    };
    const update = this.createChange(`${itemTypes[collection]}.update`, row.id, body);
    await this.enqueueFor(visibility, upload, update);
  }

  async changeVisibility() {
    const collection = this.pickCollection(['posts', 'tasks', 'media']);
    const row = await this.pickRow(collection);
    if (!row) return;
    const body = { visibility: row.visibility === 'team' ? 'everyone' : 'team' };
    if (body.visibility === 'everyone') await this.recordSharing(row);
    await this.phone.enqueue(this.createChange(`${itemTypes[collection]}.update`, row.id, body));
  }

  async toggleTask() {
    const task = await this.pickRow('tasks');
    if (!task) return;
    const isDone = task.status === 'done';
    if ((task.options.length > 0 || task.type === 'change_order') && !isDone) {
      const id = randomUUID();
      this.auditor.recordChecks.recordApproval(id, task.title);
      const answer =
        task.type === 'change_order'
          ? { answer: this.random.pickItem(['approved', 'declined']), signedName: 'Signed' }
          : { optionId: task.options[0].id };
      const body = { ...answer, id, base: createDecisionBase(task, new Map()) };
      await this.phone.enqueue(this.createChange('task.decide', task.id, body));
    } else if (task.isToCheck) {
      const result = this.random.pickItem(['accepted', 'sent_back']);
      const body = { result, base: { fixNumber: task.fixNumber } };
      await this.phone.enqueue(this.createChange('task.review', task.id, body));
    } else {
      const body = { status: isDone ? 'open' : 'done', base: createStatusBase(task) };
      await this.phone.enqueue(this.createChange('task.update', task.id, body));
    }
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

  /** Chooses "Send to everyone" on a change that was written for the team. */
  async confirmChange() {
    const change = listUnsentChanges(this.phone.operations).find(
      ({ operation }) => operation.errorCode === 'audience_widened',
    );
    if (!change) return;
    const {
      id,
      change: { body },
    } = change.operation;
    this.auditor.teamTexts.recordSharing(this.phone.user, false, change);
    const base = { ...body.base, visibility: 'everyone' };
    await this.waitFor(this.phone.sync.retryOperation(id, { base }));
  }

  async discardChange() {
    const change = this.random.pickItem(listUnsentChanges(this.phone.operations));
    if (!change) return;
    const operation = this.random.pickItem([change.operation, ...change.uploads]);
    this.intents.abandon(...findMarkers(operation), ...findMarkers(change.uploads));
    this.intents.abandon(...listCreatedIds(operation.change));
    await this.waitFor(this.phone.sync.discardOperation(operation.id));
  }

  /** Queues `changes` under the audience that the user's screen shows for them. */
  private enqueueFor(visibility: string, ...changes) {
    this.auditor.teamTexts.recordWrite(this.phone.user, visibility, changes);
    return this.phone.enqueue(...changes);
  }

  /** Records that the user shows `row` to everyone, with its comments and their files. */
  private async recordSharing(row) {
    const listRows = collection => this.phone.listRows(this.project.id, collection);
    const comments = (await listRows('comments')).filter(({ parentId }) => parentId === row.id);
    const mediaIds = [row, ...comments].flatMap(item => item.mediaIds ?? []);
    const files = (await listRows('media')).filter(({ id }) => mediaIds.includes(id));
    const isPro = this.auditor.getRole(this.phone.user, this.project.id) === 'pro';
    this.auditor.teamTexts.recordSharing(this.phone.user, isPro, [row, comments, files]);
  }

  /** A comment has the audience of its post or task. */
  private async getShownVisibility(row) {
    if (row.visibility) return row.visibility;
    const parents = await this.phone.listRows(this.project.id, `${row.parentType}s`);
    return parents.find(({ id }) => id === row.parentId)?.visibility;
  }

  private waitFor(promise) {
    return this.phone.world.scheduler.waitFor(promise);
  }

  private createChange(type: string, rowId: string, body) {
    return { type, projectId: this.project.id, rowId, body };
  }

  private async createAttachments(...ownerIds: string[]) {
    return this.random.isChosen(0.3) ? [await this.createAttachment(...ownerIds)] : [];
  }

  private async createAttachment(...ownerIds: string[]) {
    const rowId = randomUUID();
    const name = `${this.intents.createMarker(rowId, ...ownerIds)}.txt`;
    const body = { file: await this.phone.importFile(name), isAttachment: true };
    return this.createChange('media.upload', rowId, body);
  }

  private pickCollection(collections: string[]): string {
    return this.target?.collection ?? this.random.pickItem(collections);
  }

  private pickVisibility() {
    return this.random.isChosen(0.3) ? 'team' : 'everyone';
  }

  /** Prefers the newest row, so that changes pile up on rows that are still unsent. */
  private async pickRow(collection: string) {
    const rows = await this.phone.listRows(this.project.id, collection);
    if (this.target) return rows.find(({ id }) => id === this.target.rowId);
    return this.random.isChosen(0.5) ? rows[0] : this.random.pickItem(rows);
  }

  private isOnServer(rowId: string): boolean {
    const { appliedWrites } = this.phone.world.auditor;
    return appliedWrites.some(write => !write.isRolledBack && write.body.includes(rowId));
  }
}
