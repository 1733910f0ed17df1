import type { Api } from '../../api/client';
import type { LocalFile } from '../../ports/fileStore';
import type { Collection, Rows } from '../collections';
import type { Transport } from '../transport';

export interface ChangeTarget {
  projectId: string;
  /** The id of the row that the change creates or modifies. */
  rowId: string;
}

export interface SendContext extends ChangeTarget {
  api: Api;
  transport: Transport;
  /** The phone's time of the user's action. */
  performedAt: string;
  /** Holds the operation's Idempotency-Key. */
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface ApplyContext extends ChangeTarget {
  userId: string;
  createdAt: string;
}

/** Defines how one type of change is sent, and how it shows before the server has it. */
export interface ChangeHandler<Name extends Collection, Body> {
  collection: Name;
  effect: 'create' | 'update' | 'delete';
  /** The other collections that the server changes as a result. */
  relatedCollections: Collection[];
  /** Whether the server changes the project's settings as a result. */
  isProjectChanged?: boolean;
  /** An update that is merged into its row's creation while that is unsent. */
  isMergeable?: boolean;
  /** Changes of this type reach a project in the order in which they were made. */
  isOrderedInProject?: boolean;
  /** Returns the heading of the change in Unsent changes. */
  getTitle(body: Body): string;
  /** Lists what the user typed, which stays available if the server refuses the change. */
  listTypedTexts?(body: Body): (string | null | undefined)[];
  send(body: Body, context: SendContext): Promise<unknown>;
  /** Returns the row after the change, or undefined when it does not exist. */
  apply(row: Rows[Name] | undefined, body: Body, context: ApplyContext): Rows[Name] | undefined;
  /** The other rows that must exist on the server first. */
  getReferencedIds?(body: Body): string[];
  /** Returns the post or task that a new row belongs to. */
  getParentId?(body: Body): string;
  /** Returns `body` without its references to the file `mediaId`. */
  detachFile?(body: Body, mediaId: string): Body;
  /** The file that the change uploads, which the outbox removes with the operation. */
  getLocalFile?(body: Body): LocalFile;
}

export function removeMediaId<Body extends { mediaIds?: string[] }>(
  body: Body,
  mediaId: string,
): Body {
  return body.mediaIds ? { ...body, mediaIds: body.mediaIds.filter(id => id !== mediaId) } : body;
}

export function createRowRequest({ rowId, headers, signal }: SendContext) {
  return { params: { path: { id: rowId } }, headers, signal };
}

export function createProjectRequest<Body>(context: SendContext, body: Body) {
  const { projectId, rowId, headers, signal } = context;
  return { params: { path: { id: projectId } }, headers, signal, body: { ...body, id: rowId } };
}

/** Adds the time of the user's action to a request body. */
export function addPerformedAt<Body>({ performedAt }: SendContext, body: Body) {
  return { ...body, performedAt };
}
