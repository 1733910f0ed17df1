import { eq, or } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { sessions } from '../../database/tables/auth.js';
import { pushDevices } from '../../database/tables/notifications.js';
import type { Realtime } from '../../realtime/realtime.js';

/** A push holds no content. The phone reads the notification with its own access token. */
export interface PushPayload {
  notificationId: string;
}

export interface PushGateway {
  /** Registers a phone until its session ends. A token belongs to its latest session only. */
  register(token: string, sessionId: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** Delivers over the Socket.IO connections of the user's registered phones. */
export function createSocketPushGateway(database: Database, realtime: Realtime): PushGateway {
  return {
    register(token, sessionId) {
      database.transaction(() => {
        database
          .delete(pushDevices)
          .where(or(eq(pushDevices.token, token), eq(pushDevices.sessionId, sessionId)))
          .run();
        database.insert(pushDevices).values({ token, sessionId }).run();
      });
      return Promise.resolve();
    },
    send(userId, payload) {
      const devices = database
        .select({ sessionId: pushDevices.sessionId })
        .from(pushDevices)
        .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
        .where(eq(sessions.userId, userId))
        .all();
      for (const { sessionId } of devices)
        realtime.io.to(`session:${sessionId}`).emit('push', payload);
      return Promise.resolve();
    },
  };
}
