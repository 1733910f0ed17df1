import { readFile, rm, writeFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import { HOUR_MS, type Context } from '../../src/context.js';
import { runWrite } from '../../src/database/write.js';
import type { Caller } from '../../src/http/route.js';
import { createComment } from '../../src/modules/comments/service.js';
import type { ReceivedFile } from '../../src/modules/media/multipart.js';
import type { Media, UploadFields } from '../../src/modules/media/schemas.js';
import { uploadMedia } from '../../src/modules/media/upload.js';
import { addVersion } from '../../src/modules/media/versions.js';
import type { CreatePostInput } from '../../src/modules/posts/schemas.js';
import { createPost } from '../../src/modules/posts/service.js';
import { addMember } from '../../src/modules/projects/addMember.js';
import type { Project } from '../../src/modules/projects/schemas.js';
import { createProject } from '../../src/modules/projects/service.js';
import type { CreateTaskInput } from '../../src/modules/tasks/schemas.js';
import { createTask } from '../../src/modules/tasks/service.js';
import type { Role } from '../../src/policy.js';

type LabelNames = [room: string, category: string];

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

/** Writes one demo project through the real services, at a simulated time in the past. */
export class DemoProject {
  readonly context: Context;
  readonly project: Project;
  private offsetMs = 0;

  constructor(
    context: Context,
    pro: Caller,
    fields: { name: string; siteLabel: string },
    daysAgo: number,
  ) {
    this.context = { ...context, clock: { now: () => Date.now() - this.offsetMs } };
    this.setTime(daysAgo);
    this.project = createProject(this.context, pro, { ...fields, timeZone });
  }

  setTime(daysAgo: number, hoursAgo = 0): void {
    this.offsetMs = (daysAgo * 24 + hoursAgo) * HOUR_MS;
  }

  addMember({ userId }: Caller, role: Role): void {
    runWrite(this.context, null, write => addMember(write, this.project.id, userId, role));
  }

  getRoomId(name: string): string {
    return this.project.rooms.find(room => room.name === name)!.id;
  }

  getLabelIds([room, category]: LabelNames) {
    return {
      roomId: this.getRoomId(room),
      categoryId: this.project.categories.find(({ name }) => name === category)!.id,
    };
  }

  async uploadFile(
    uploader: Caller,
    fileName: string,
    bytes: Buffer,
    fields: Partial<UploadFields>,
  ): Promise<string> {
    const file = await this.withTemporaryFile(fileName, bytes, receivedFile =>
      uploadMedia(this.context, uploader, { projectId: this.project.id, ...fields }, receivedFile),
    );
    return file.id;
  }

  async addVersion(
    uploader: Caller,
    mediaId: string,
    fileName: string,
    bytes: Buffer,
    versionNote?: string,
  ): Promise<void> {
    await this.withTemporaryFile(fileName, bytes, receivedFile =>
      addVersion(this.context, uploader, mediaId, { newName: fileName, versionNote }, receivedFile),
    );
  }

  /** Uploads images of dev/photos/ as attachments. */
  async uploadPhotos(uploader: Caller, ...names: string[]): Promise<string[]> {
    const mediaIds: string[] = [];
    for (const name of names) {
      const bytes = await readFile(new URL(`../photos/${name}.jpg`, import.meta.url));
      mediaIds.push(await this.uploadFile(uploader, `${name}.jpg`, bytes, { isAttachment: true }));
    }
    return mediaIds;
  }

  async addPost(
    author: Caller,
    labelNames: LabelNames,
    text: string,
    { photos = [], ...fields }: Partial<CreatePostInput> & { photos?: string[] } = {},
  ) {
    const mediaIds = [...(await this.uploadPhotos(author, ...photos)), ...(fields.mediaIds ?? [])];
    return createPost(this.context, author, this.project.id, {
      ...this.getLabelIds(labelNames),
      text,
      ...fields,
      mediaIds,
    });
  }

  addComment(author: Caller, parent: { id: string }, text: string, mentioned: Caller[] = []): void {
    const parentType = 'title' in parent ? 'task' : 'post';
    const mentionedUserIds = mentioned.map(user => user.userId);
    createComment(this.context, author, this.project.id, {
      parentType,
      parentId: parent.id,
      text,
      mentionedUserIds,
    });
  }

  /** `dueInDays` counts from the real today. */
  addTask(
    creator: Caller,
    title: string,
    assignee: Caller | null,
    dueInDays: number | null,
    fields: Partial<CreateTaskInput> = {},
  ) {
    const dueDate =
      dueInDays === null ? null : DateTime.now().plus({ days: dueInDays }).toISODate();
    return createTask(this.context, creator, this.project.id, {
      title,
      assigneeId: assignee?.userId,
      dueDate,
      ...fields,
    });
  }

  private async withTemporaryFile(
    originalName: string,
    bytes: Buffer,
    use: (file: ReceivedFile) => Promise<Media>,
  ): Promise<Media> {
    const temporaryPath = this.context.blobStore.createTemporaryPath();
    await writeFile(temporaryPath, bytes);
    return use({ temporaryPath, originalName }).finally(() => rm(temporaryPath, { force: true }));
  }
}
