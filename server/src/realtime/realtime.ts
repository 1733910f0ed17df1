import { Server, type Socket } from 'socket.io';
import type { Collection } from '../database/tables/collections.js';
import { audiences, getAudience, type Audience, type Role } from '../policy.js';

/** What a phone pulls again after an event: a collection, or the project with its members. */
export type Resource = Collection | 'project';

export interface RowChange {
  projectId: string;
  resource: Resource;
  id: string;
  isNew: boolean;
  /** The audiences that could read the row before or after the write. */
  audiences: readonly Audience[];
}

function getProjectRoom(projectId: string, audience: Audience): string {
  return `project:${projectId}:${audience}`;
}

function getEventName({ resource, isNew }: RowChange): string {
  if (resource === 'posts' && isNew) return 'post:new';
  if (resource === 'comments' && isNew) return 'comment:new';
  return resource === 'tasks' ? 'task:updated' : 'project:changed';
}

export class Realtime {
  readonly io = new Server({ serveClient: false, maxHttpBufferSize: 10_000 });

  joinRooms(
    socket: Socket,
    session: { userId: string; sessionId: string },
    memberships: { projectId: string; role: Role }[],
  ): void {
    void socket.join([
      `user:${session.userId}`,
      `session:${session.sessionId}`,
      ...memberships.map(({ projectId, role }) => getProjectRoom(projectId, getAudience(role))),
    ]);
  }

  /** Sends one event per project and audience, named after the first change that it can read. */
  publishChanges(changes: RowChange[]): void {
    for (const projectId of new Set(changes.map(change => change.projectId))) {
      for (const audience of audiences) {
        const readableChanges = changes.filter(
          change => change.projectId === projectId && change.audiences.includes(audience),
        );
        const [firstChange] = readableChanges;
        if (!firstChange) continue;
        this.io.to(getProjectRoom(projectId, audience)).emit(getEventName(firstChange), {
          projectId,
          id: firstChange.id,
          resources: [...new Set(readableChanges.map(change => change.resource))],
        });
      }
    }
  }

  /** Moves the user's sockets to the room of `role`, or out of the project for null. */
  updateMembership(projectId: string, userId: string, role: Role | null): void {
    const sockets = this.io.in(`user:${userId}`);
    sockets.socketsLeave(audiences.map(audience => getProjectRoom(projectId, audience)));
    if (role) sockets.socketsJoin(getProjectRoom(projectId, getAudience(role)));
    // Without `resources` the phone pulls the whole project.
    this.emitToUser(userId, 'project:changed', { projectId, id: projectId });
  }

  emitToUser(userId: string, event: string, payload: object): void {
    this.io.to(`user:${userId}`).emit(event, payload);
  }

  disconnectSession(sessionId: string): void {
    this.io.in(`session:${sessionId}`).disconnectSockets(true);
  }
}
