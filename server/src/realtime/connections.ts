import type { Server as HttpServer } from 'node:http';
import type { Socket } from 'socket.io';
import type { Context } from '../context.js';
import { authenticateAccessToken } from '../modules/auth/sessions.js';
import { listMembershipsOfUser } from '../modules/members/access.js';

function authenticateSocket(context: Context, socket: Socket) {
  const token: unknown = socket.handshake.auth.token;
  return authenticateAccessToken(context, typeof token === 'string' ? token : undefined);
}

/** Authenticates each socket and joins it to the rooms of its user's projects. */
export function acceptConnections(context: Context, httpServer: HttpServer): void {
  const { realtime } = context;
  realtime.io.attach(httpServer);
  realtime.io.use((socket, next) => {
    try {
      authenticateSocket(context, socket);
      next();
    } catch (error) {
      next(error as Error);
    }
  });
  realtime.io.on('connection', socket => {
    // Room changes reach connected sockets only, so the session and its memberships are read here.
    try {
      const session = authenticateSocket(context, socket);
      realtime.joinRooms(socket, session, listMembershipsOfUser(context, session.userId));
    } catch {
      socket.disconnect(true);
    }
  });
}
